import { escape } from 'html-escaper'

function markupOf(value) {
  if (Array.isArray(value)) return value.map(markupOf).join('')
  if (value === null || value === undefined || value === false) return ''
  return value.markup ?? escape(String(value))
}

/** A template whose values are escaped, unless they are themselves the outcome of this template. */
export const markup = (parts, ...values) => ({
  markup: parts.map((part, index) => part + markupOf(values[index])).join(''),
})
