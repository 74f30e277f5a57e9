import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { StatusBar } from 'expo-status-bar'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import AppProvider from './components/AppProvider'
import colors from './components/colors.json'
import Recovery from './components/Recovery'
import ScreenLayout from './components/ScreenLayout'
import Toasts from './components/Toasts'
import CalculateAllScreen from './screens/CalculateAllScreen'
import CompareScreen from './screens/CompareScreen'
import DirectionAlignmentScreen from './screens/DirectionAlignmentScreen'
import HistoryScreen from './screens/HistoryScreen'
import ImportScreen from './screens/ImportScreen'
import LevelCalibrationScreen from './screens/LevelCalibrationScreen'
import MeasureRoofScreen from './screens/MeasureRoofScreen'
import MyRoofScreen from './screens/MyRoofScreen'
import RestoreScreen from './screens/RestoreScreen'
import SettingsScreen from './screens/SettingsScreen'
import SiteFormScreen from './screens/SiteFormScreen'
import SiteResultScreen from './screens/SiteResultScreen'
import SitesScreen from './screens/SitesScreen'
import TiltAlignmentScreen from './screens/TiltAlignmentScreen'

const Stack = createNativeStackNavigator()
const ROOT = { flex: 1, backgroundColor: colors.screen }
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.screen } }

// From iOS 26 a swipe anywhere goes back, which would fight the sliders, the chart and the shadow dial.
const OPTIONS = { headerShown: false, title: 'Noonmark', fullScreenGestureEnabled: false }

const wrapScreen = ({ children }) => <ScreenLayout>{children}</ScreenLayout>

export default function App({ services, ...navigationProps }) {
  return (
    <GestureHandlerRootView style={ROOT}>
      <SafeAreaProvider>
        <StatusBar style='light' />
        <AppProvider services={services}>
          <ErrorBoundary FallbackComponent={Recovery}>
            <NavigationContainer theme={THEME} {...navigationProps}>
              <Stack.Navigator screenOptions={OPTIONS} screenLayout={wrapScreen}>
                <Stack.Screen name='Sites' component={SitesScreen} />
                <Stack.Screen name='SiteForm' component={SiteFormScreen} />
                <Stack.Screen name='SiteResult' component={SiteResultScreen} />
                <Stack.Screen name='TiltAlignment' component={TiltAlignmentScreen} />
                <Stack.Screen name='DirectionAlignment' component={DirectionAlignmentScreen} />
                <Stack.Screen name='LevelCalibration' component={LevelCalibrationScreen} />
                <Stack.Screen name='History' component={HistoryScreen} />
                <Stack.Screen name='MyRoof' component={MyRoofScreen} />
                <Stack.Screen name='MeasureRoof' component={MeasureRoofScreen} />
                <Stack.Screen name='Compare' component={CompareScreen} />
                <Stack.Screen name='CalculateAll' component={CalculateAllScreen} />
                <Stack.Screen name='Import' component={ImportScreen} />
                <Stack.Screen name='Settings' component={SettingsScreen} />
                <Stack.Screen name='Restore' component={RestoreScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </ErrorBoundary>
          <Toasts />
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
