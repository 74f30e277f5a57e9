export const timestamp = (clock) => new Date(clock.now()).toISOString()

/** Later than `previous` even if the phone's clock was set back, so the newer edit always wins. */
export const timestampAfter = (previous, clock) =>
  new Date(Math.max(clock.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString()

export const sleep = (clock, ms) => new Promise((resolve) => clock.after(ms, resolve))
