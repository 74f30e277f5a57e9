import { PEAK_POWER } from './siteFields.js'
import { fold } from './text.js'

const words = (text) => text.trim().split(/\s+/)

// Folded words in English, French, German, Spanish and Italian. A heading names a column when it
// has one of its `keys`, the surest first, and no other word but `fillers` and COMMON ones.
// Failing that, its `telltale` will do, whatever the other words.
const COMMON = words(`
  of the in de du d des la l del della di en der site sito sitio standort system systeme sistema
  anlage installation instalacion impianto pv fv solar`)
const OF_COORDINATES = 'gps geo wgs deg degrees decimal dd degres grad dezimal grados gradi'
const PLACES = `
  site building batiment gebaude edificio standort sitio sito emplazamiento liegenschaft objekt
  immeuble property project projet projekt proyecto progetto label title roof client customer kunde
  cliente location lieu ort lugar luogo ubicacion address adresse direccion indirizzo`

const COLUMNS = Object.entries({
  latitude: {
    keys: 'latitude latitud latitudine breitengrad lat breite',
    fillers: `${OF_COORDINATES} geografische geographische n y`,
  },
  longitude: {
    keys: 'longitude longitud longitudine langengrad laengengrad lon lng long lange laenge',
    fillers: `${OF_COORDINATES} geografische geographische e x`,
  },
  coordinates: {
    keys: `coordinates coordinate coords coordonnees koordinaten coordenadas latlon latlng latlong
      lat latitude gps position posicion posizione`,
    fillers: `${OF_COORDINATES} lon lng long longitude`,
  },
  name: {
    keys: `name nom nombre nome bezeichnung designation denominazione sitename standortname
      gebaudename objektname projektname anlagenname ${PLACES} anlage installation impianto`,
    fillers: '',
  },
  peakPowerKw: {
    keys: `kwp kwc peak peakpower crete pico picco spitzenleistung peakleistung nennleistung
      anlagenleistung power puissance leistung potencia potenza capacity
      ${Object.keys(PEAK_POWER.units).join(' ')}`,
    fillers: `installed rated nominal nominale installee installierte instalada installata size array
      dc total taille grosse anlagengrosse`,
    telltale: /^(?!.*(kwh|\/|\b(per|par|pro|por|je)\b)).*\bkw[pc]\b/,
  },
  systemLossPct: {
    keys: `losses loss pertes perte verluste verlust systemverluste systemverlust perdidas perdida
      perdite perdita`,
    fillers: 'pct percent total',
    telltale: /^(?=.*%).*(\bloss|perte|verlust|perdid|perdit)/,
  },
  mounting: { keys: 'mounting mountingplace montage montaje montaggio', fillers: 'place' },
}).map(([field, { keys, fillers, telltale }]) => ({
  field,
  telltale,
  keys: words(keys),
  allowed: new Set([...words(keys), ...words(fillers), ...COMMON]),
}))

function readHeading(text, index) {
  // peakPowerKw is three words, and kWp is one.
  const folded = fold(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).replace(
    /k[ _-](?=w[pc]?\b)/,
    'k'
  )
  const parts = folded.match(/[a-z]+/g) ?? []
  for (const { field, keys, allowed, telltale } of COLUMNS) {
    const known = parts.every((part) => allowed.has(part))
    const rank = known ? keys.findIndex((key) => parts.includes(key)) : -1
    if (rank >= 0 || telltale?.test(folded)) {
      return { field, index, rank: rank >= 0 ? rank : keys.length, parts, text: text.trim() }
    }
  }
  return null
}

/**
 * The columns that a row names, as field → `{ index, parts, text }`, or null unless they place a
 * site. A column is `repeated` when another heading fits its field just as well.
 */
export function readHeadings(cells) {
  const columns = {}
  for (const heading of cells.map(readHeading).filter(Boolean)) {
    const rival = columns[heading.field]
    if (!rival || heading.rank < rival.rank) columns[heading.field] = heading
    else if (heading.rank === rival.rank && heading.field !== 'name') rival.repeated = true
  }
  const { latitude, longitude, coordinates, ...others } = columns
  if (latitude && longitude) return { ...others, latitude, longitude }
  return coordinates && others.name ? { ...others, coordinates } : null
}
