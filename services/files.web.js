const URL_LIFETIME_MS = 60_000

function urlOf(text, type) {
  const url = URL.createObjectURL(new Blob([text], { type }))
  setTimeout(() => URL.revokeObjectURL(url), URL_LIFETIME_MS)
  return url
}

const click = (tag, properties) => Object.assign(document.createElement(tag), properties).click()

/** A browser's counterpart of files.js: a file input, downloads, and printing from a new tab. */
export const files = {
  async pick(maxBytes) {
    const file = await new Promise((resolve) =>
      click('input', {
        type: 'file',
        onchange: ({ target }) => resolve(target.files[0]),
        oncancel: () => resolve(null),
      })
    )
    if (!file) return null
    return { bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) }
  },

  share: async (name, text) =>
    click('a', { href: urlOf(text, 'application/octet-stream'), download: name }),

  async sharePdf(name, html) {
    const tab = window.open(urlOf(html, 'text/html'))
    tab.addEventListener('load', () => tab.print())
  },

  // Downloads are the user's own files, and the page keeps no copy of them.
  async clear() {},
}
