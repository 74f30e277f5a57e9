import { registerRootComponent } from 'expo'
import '../global.css'
import { deviceServices } from '../services'
import { createPvgis } from '../services/pvgis'
import { NEED_A_RETURN } from './controls'
import { createPhone } from './standIns/phone'
import { createStandIns } from './standIns/services'
import Workbench from './Workbench'

// Browser tests preset the phone, and then drive it, through this global.
const phone = (globalThis.simulatedPhone = createPhone(globalThis.simulatedPhone))
const real = { ...deviceServices, pvgis: createPvgis('/pvgis') }
const services = createStandIns(phone, real)

phone.subscribe((now, before) => {
  if (!NEED_A_RETURN.some((name) => now[name] !== before[name] && now[name] !== 'silent')) return
  phone.setState({ inForeground: false })
  setTimeout(() => phone.setState({ inForeground: true }), 50)
})

registerRootComponent(() => <Workbench phone={phone} services={services} real={real} />)
