import { findLink, placeInLink } from './mapLinks.js'
import { roundTo } from './math.js'
import { DECIMAL, plainDigits, toNumber } from './numbers.js'
import { isPlainNumber, tidy } from './text.js'

export const AXES = {
  latitude: { max: 90, letters: 'NS' },
  longitude: { max: 180, letters: 'EW' },
}

const MAX_LINK_LENGTH = 4000
const MAX_PAIR_LENGTH = 120

const HEMISPHERE_WORDS = [
  [/NORTH|NORD|NORTE/g, 'N'],
  [/SOUTH|S[UÜ]D|SUR/g, 'S'],
  [/WEST|OUEST|OESTE|OVEST/g, 'W'],
  [/EAST|ESTE?|OST/g, 'E'],
]

/** As a spreadsheet writes it: 4.885E+01. */
const EXPONENT_FORM = /^[+-]?\d(?:[.,]\d+)?E[+-]0\d$/

const SECONDS = `(?: ?[':] ?| )(${DECIMAL})(?: ?")?`
const MINUTES = `(?: ?[°:] ?| )(${DECIMAL})(?: ?'|${SECONDS})?`
const ANGLE = new RegExp(`^([NSEWO])? ?([+-])? ?(${DECIMAL})(?: ?°|${MINUTES})? ?([NSEWO])?$`)

const LABEL =
  /\b(?:(LAT(?:ITUD(?:E|INE)?)?|BREITE(?:NGRAD)?)|LO?NG?(?:ITUD(?:E|INE)?)?|LÄNGE(?:NGRAD)?)\b\.? ?[:=]?/g

/** Where a pair may divide, the surest first. The last is beside a hemisphere letter. */
const DIVIDERS = [/ ?[;|/] ?/g, / ?, | ,/g, / /g, /,/g, /(?=[NSEWO])/g, /(?<=[NSEWO])/g]

/** Returns `text` in upper case, with exponents expanded and hemisphere words as letters. */
function normalizeText(text) {
  if (isPlainNumber(text)) return text
  const upperCaseText = tidy(text)
    .toUpperCase()
    .replace(EXPONENT_FORM, (number) => plainDigits(toNumber(number)))
  return HEMISPHERE_WORDS.reduce(
    (result, [words, letter]) => result.replace(words, letter),
    upperCaseText
  )
}

/** The parts of one angle, or null if the text is not written like one. */
function readAngle(text) {
  const [, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(text) ?? []
  const parts = [degrees, minutes, seconds].filter(Boolean)
  const fractionTooEarly = parts.slice(0, -1).some((part) => /[.,]/.test(part))
  if (!degrees || (before && after) || fractionTooEarly) return null
  return { sign, letter: before ?? after, marked: /[°:]/.test(text), parts: parts.map(toNumber) }
}

function valueOf(angle, axis) {
  if (!angle) return { error: 'notCoordinate' }
  const { sign, letter, parts } = angle
  const { max, letters } = AXES[axis]
  // O is east in German, and west in French, Spanish and Italian.
  if (letter === 'O' && axis === 'longitude') return { error: 'letterO' }
  if (letter && !letters.includes(letter)) return { error: 'wrongAxis' }
  if (letter && (sign === '-' || (sign && letter === letters[1]))) return { error: 'signAndLetter' }
  const [degrees, minutes = 0, seconds = 0] = parts
  if (minutes >= 60 || seconds >= 60) return { error: 'minutes' }
  const size = parts.length > 1 ? roundTo(degrees + minutes / 60 + seconds / 3600, 9) : degrees
  if (size > max) return { error: 'outOfRange', min: -max, max }
  return { value: sign === '-' || letter === letters[1] ? 0 - size : size }
}

/** One 'latitude' or 'longitude' in decimal degrees, or in degrees, minutes and seconds. */
export function parseCoordinate(text, axis) {
  const typed = normalizeText(text)
  return /^-?$/.test(typed) ? { error: 'empty' } : valueOf(readAngle(typed), axis)
}

function pairOf(angles) {
  const swapped = /[EWO]/.test(angles[0]?.letter) || /[NS]/.test(angles[1]?.letter)
  const latitude = valueOf(angles[swapped ? 1 : 0], 'latitude')
  const longitude = valueOf(angles[swapped ? 0 : 1], 'longitude')
  const failed = [latitude, longitude].find(({ error }) => error)
  return failed ?? { latitude: latitude.value, longitude: longitude.value }
}

/** "48 51 N" is one angle, not 48 and 51 N. The halves of a pair are written in the same way. */
const writtenAlike = ([a, b]) =>
  a &&
  b &&
  !a.letter === !b.letter &&
  (a.letter ||
    (a.marked && b.marked) ||
    (a.marked === b.marked && a.parts.length === b.parts.length))

function dividedPair(text) {
  for (const divider of DIVIDERS) {
    const readings = [...text.matchAll(divider)]
      .map(({ 0: gap, index }) => [text.slice(0, index), text.slice(index + gap.length)])
      .map((halves) => halves.map(readAngle))
      .filter(writtenAlike)
    if (readings.length > 0)
      return readings.length > 1 ? { error: 'twoPairs' } : pairOf(readings[0])
  }
  return { error: readAngle(text) ? 'oneCoordinate' : 'notPair' }
}

function labelledPair(text) {
  const [lead, firstIsLatitude, first, secondIsLatitude, second, ...more] = text.split(LABEL)
  if (lead || !second || more.length > 0 || !firstIsLatitude === !secondIsLatitude) return null
  const angles = [first, second].map((half) => readAngle(half.replace(/[,;] *$/, '').trim()))
  return pairOf(firstIsLatitude ? angles : angles.reverse())
}

/** Both coordinates, as people type them or as map apps share them. */
export function parseCoordinatePair(text) {
  if (text.length > MAX_LINK_LENGTH) return { error: 'notPair' }
  const link = findLink(text)
  if (link) {
    const place = placeInLink(link)
    return place ? pairOf(place.map(normalizeText).map(readAngle)) : { error: 'linkWithoutPlace' }
  }

  const typed = normalizeText(text.trim().replace(/[,;]?\s*[\t\n]\s*/g, ';')).replace(
    /^[([] ?| ?[)\]]$/g,
    ''
  )
  if (typed === '') return { error: 'empty' }
  if (typed.length > MAX_PAIR_LENGTH) return { error: 'notPair' }
  // In "48.85 - 2.35" the dash may be a minus or may only divide the two.
  if (/[^,;:=] - |[\d°'"]-/.test(typed)) return { error: 'twoPairs' }
  if (/^[+-]?\d+,\d+$/.test(typed)) return { error: 'oneCoordinate' }
  return labelledPair(typed) ?? dividedPair(typed)
}

/** Whether a field's text lies south or west, however much of it has been typed. */
export const isSouthOrWest = (text) => /^-|[SW]/.test(normalizeText(text))

/** The same text moved to the other side of the equator or of Greenwich, by its sign alone. */
export const withHemisphere = (text, southOrWest) =>
  (southOrWest ? '-' : '') + normalizeText(text).replace(/^[NSEWO]? ?[+-]? ?| ?[NSEWO]$/g, '')
