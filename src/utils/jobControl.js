import { JobCancelledError } from "@/errors/appErrors";
import { splitIntoBatches } from "./array";

const TIME_SLICE_MS = 40;
const BATCH_SIZE = 500;

/**
 * Returns an async function that a long job awaits between steps. File calls are synchronous, so
 * once per time slice it reports `progress` and yields to a timer, which lets touches and frames
 * through. It throws JobCancelledError once `signal` is aborted.
 *
 * `progress` is `{ label, fraction }`: the user's text and a number from 0 to 1.
 */
export function createCheckpoint({ signal, onProgress } = {}) {
  let sliceEndTime = 0;
  return async function passCheckpoint(progress) {
    if (performance.now() >= sliceEndTime) {
      if (progress) onProgress?.(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
    if (signal?.aborted) throw new JobCancelledError("Job cancelled: signal is aborted");
  };
}

/** Awaits `processBatch` for successive slices of `values`, with a checkpoint before each. */
export async function processInBatches(values, { label, passCheckpoint }, processBatch) {
  const batches = splitIntoBatches(values, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await passCheckpoint?.({ label, fraction: index / batches.length });
    await processBatch(batch);
  }
}
