import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

const TYPES = {
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.json': { mimeType: 'application/json', UTI: 'public.json' },
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
}

// A4, in points. Android takes its margins from the page's own CSS, and iOS from here.
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } }

const exportFolder = () => new Directory(Paths.cache, 'exports')

async function shareNew(name, fill) {
  const folder = exportFolder()
  folder.create({ idempotent: true })
  const file = new File(folder, name)
  if (file.exists) file.delete()
  await fill(file)
  await shareAsync(file.uri, TYPES[file.extension])
}

export const files = {
  /** Null if the user chose none. `bytes` is null for a file over `maxBytes`, which is not read. */
  async pick(maxBytes) {
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] })
    if (canceled) return null
    return { bytes: file.size > maxBytes ? null : await file.bytes() }
  },

  share: (name, text) =>
    shareNew(name, (file) => {
      file.create()
      file.write(text)
    }),

  sharePdf: (name, html) =>
    shareNew(name, async (file) => {
      const { uri } = await printToFileAsync({ html, ...PAGE })
      await new File(uri).move(file)
    }),

  async clear() {
    const folder = exportFolder()
    if (folder.exists) folder.delete()
  },
}
