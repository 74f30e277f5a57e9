import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import './global.css'
import App from './App'
import { deviceServices } from './services'

preventAutoHideAsync()
registerRootComponent(() => <App services={deviceServices} />)
