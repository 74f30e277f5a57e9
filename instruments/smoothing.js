import { mean } from './vector.js'

export const SAMPLE_INTERVAL_MS = 50
const WINDOW_SAMPLES = 10

/** A moving average of vectors, since angles cannot be averaged across north. */
export function createSmoother() {
  let samples = []
  return {
    add(sample) {
      samples = [...samples.slice(1 - WINDOW_SAMPLES), sample]
    },
    clear() {
      samples = []
    },
    latest: () => samples[samples.length - 1] ?? null,
    average: () => (samples.length > 0 ? mean(samples) : null),
    isFull: () => samples.length === WINDOW_SAMPLES,
  }
}
