import { useState } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import App from '../App'
import colors from '../components/colors.json'
import Icon from '../components/Icon'
import { siteKey } from '../store/format'
import PhonePanel from './PhonePanel'
import { loadSampleSites } from './sampleSites'

const WIDE_FROM = 860

// Not classes: Tailwind reads only the app's own folders, so that no style of dev/ reaches a release.
const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: 'black' },
  fill: { flex: 1 },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: 16,
  },
  beside: { flexGrow: 0, width: 420, marginLeft: 24 },
  drawer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: '88%',
    backgroundColor: 'black',
  },
  handle: {
    position: 'absolute',
    right: 0,
    top: '42%',
    paddingVertical: 20,
    borderRadius: 4,
    backgroundColor: colors.sun,
  },
})

/** The app at phone size beside the simulated phone's panel, which is a drawer in a narrow window. */
export default function Workbench({ phone, services, real }) {
  const wide = useWindowDimensions().width >= WIDE_FROM
  const [open, setOpen] = useState(false)
  const [starts, setStarts] = useState(0)

  async function carryToOpenSite({ routes }) {
    const siteId = routes.findLast(({ params }) => params?.siteId)?.params.siteId
    const stored = siteId && (await real.storage.read(siteKey(siteId)))
    phone.setState({ openSite: stored ? JSON.parse(stored).site : null })
  }

  async function loadSamples() {
    await loadSampleSites(real)
    setStarts(starts + 1)
    setOpen(false)
  }

  return (
    <View style={styles.desk}>
      <View role='main' style={wide ? styles.phone : styles.fill}>
        <App key={starts} services={services} onStateChange={carryToOpenSite} />
      </View>
      {(wide || open) && (
        <PhonePanel
          phone={phone}
          clock={services.clock}
          onLoadSamples={loadSamples}
          style={wide ? styles.beside : styles.drawer}
        />
      )}
      {!wide && (
        <Pressable
          role='button'
          aria-label='Simulated phone'
          aria-expanded={open}
          style={styles.handle}
          onPress={() => setOpen(!open)}
        >
          <Icon name={open ? 'chevron-forward' : 'chevron-back'} tone='screen' size={14} />
        </Pressable>
      )}
    </View>
  )
}
