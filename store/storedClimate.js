import { climateKey, ClimateRecord } from './format'

/** A site's stored climate, or null. It is only a copy, so one that cannot be read is dropped. */
export async function readClimate(vault, site) {
  const key = climateKey(site)
  try {
    return (await vault.read(key, ClimateRecord))?.climate ?? null
  } catch {
    await vault.remove([key]).catch(() => {})
    return null
  }
}
