export const clock = {
  now: () => Date.now(),

  /** Gives a function that cancels the call. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms)
    return () => clearTimeout(timer)
  },
}
