/**
 * Wraps `storage` with injectable faults. `injectFault({ type, skipCount, appliedCount })` affects
 * the call after `skipCount` more. A failing write first applies `appliedCount` of its entries, as
 * on iOS. After a 'crash', no call completes or changes anything.
 */
export function createFaultyStorage(storage) {
  let readFault = null
  let writeFault = null
  let hasCrashed = false
  const blockForever = () => new Promise(() => {})

  const wrapRead = (method) => async (argument) => {
    if (hasCrashed) return blockForever()
    // Fails twice in a row, so that the retry of a failed readMany fails for one key.
    if (readFault && [0, -1].includes(readFault.skipCount--)) throw new Error(`${method} failed`)
    return storage[method](argument)
  }

  const wrapWrite = (method) => async (entries) => {
    if (hasCrashed) return blockForever()
    if (!writeFault || writeFault.skipCount-- !== 0) return storage[method](entries)
    hasCrashed = writeFault.type === 'crash'
    await storage[method](entries.slice(0, writeFault.appliedCount))
    if (hasCrashed) return blockForever()
    throw new Error(`${method} failed`)
  }

  return {
    keys: wrapRead('keys'),
    read: wrapRead('read'),
    readMany: wrapRead('readMany'),
    write: wrapWrite('write'),
    remove: wrapWrite('remove'),
    hasCrashed: () => hasCrashed,
    crashNow() {
      hasCrashed = true
    },
    injectFault(fault) {
      if (fault.type === 'readError') readFault = { ...fault }
      else writeFault = { ...fault }
    },
  }
}
