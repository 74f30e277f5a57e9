import { Failure } from '../utils/failure'
import { BYTES_PER_MB } from '../utils/limits'
import { useApp } from './useApp'

/** Gives a function that asks for a file, and resolves to its bytes or to undefined for none. */
export function usePickFile(maxMb) {
  const { files } = useApp().services
  return async () => {
    const file = await files.pick(maxMb * BYTES_PER_MB).catch(() => {
      throw new Failure('fileUnreadable')
    })
    if (file && !file.bytes) throw new Failure('fileTooLarge', { max: maxMb })
    return file?.bytes
  }
}
