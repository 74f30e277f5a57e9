import * as v from 'valibot'

/** One check, not a pipe of three: a typical year runs it 35,000 times. */
export const between = (min, max) =>
  v.custom((value) => typeof value === 'number' && value >= min && value <= max)

/** What the JSON text holds, or null unless it fits the schema. */
export function readJson(schema, text) {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true })
  return parsed.success ? parsed.output : null
}
