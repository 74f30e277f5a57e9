const NUMBER = '(-?\\d+(?:\\.\\d+)?)'
const PAIR = `${NUMBER}, ?${NUMBER}`

// A pin comes before the centre of the view, which can be kilometres from it.
const PLACES = [
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `/(?:place|search)/([\\d°'".]+[NS]) ([\\d°'".]+[EW])`,
  `^(?:https?://)?[^/]*\\b(?:apple|google|waze)\\..*[?&]ll=${PAIR}`,
  `^geo:(?!0,0\\?)${PAIR}`,
  `^(?!.*/dir/).*/@${PAIR}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `[?&]cp=${NUMBER}~${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'))

const LINK = /(?:\b(?:https?:\/\/|geo:|www\.|maps\.))\S+/i

/** The first link in the text, or undefined. */
export const findLink = (text) => LINK.exec(text)?.[0]

/** The latitude and longitude written in a map link, as two texts, or undefined. */
export function placeInLink(link) {
  const readable = link
    .replace(/%c2%b0/gi, '°')
    .replace(/%[2-7][\da-f]/gi, decodeURIComponent)
    .replace(/\+/g, ' ')
  return PLACES.map((place) => place.exec(readable))
    .find(Boolean)
    ?.slice(1, 3)
}
