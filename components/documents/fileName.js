import { timestamp } from '../../store/time'
import { fold } from '../../utils/text'

/** Plain letters and digits, which every file system and mail program accepts. */
export function fileName(subject, extension, clock) {
  const words = fold(subject).match(/[a-z0-9]+/g) ?? []
  return `${['noonmark', ...words, timestamp(clock).slice(0, 10)].join('-')}.${extension}`
}
