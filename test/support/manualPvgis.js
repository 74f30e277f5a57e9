/** A PVGIS service whose requests stay pending until the test calls `requests[index].respond`. */
export function createManualPvgis() {
  const requests = []
  return {
    requests,
    get: (endpoint, parameters, signal) =>
      new Promise((respond) => requests.push({ endpoint, parameters, signal, respond })),
  }
}

/** Settles pending promises and zero-delay timers. Requires Jest's fake timers. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(50)
