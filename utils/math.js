export const sum = (values) => values.reduce((total, value) => total + value, 0)

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value))

/** Never gives −0, which would print with a sign. */
export const roundTo = (value, decimals = 0) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals + 0

/** The integers from 0 to count − 1. */
export const range = (count) => Array.from({ length: count }, (_, index) => index)

/** The item with the highest score, the first on a tie. */
export function maxBy(items, scoreOf) {
  const scores = items.map(scoreOf)
  return items[scores.indexOf(Math.max(...scores))]
}
