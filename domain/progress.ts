/** Receives the completed share of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The rows that a long task handles between two frames. */
export const BATCH_SIZE = 250;

/** Lets pending touches and frames run between two batches of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps the progress of one phase onto the part of a task from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

/** Processes `items` in batches, reporting progress and yielding to the UI after each. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    await processBatch(items.slice(offset, offset + BATCH_SIZE));
    onProgress(Math.min(1, (offset + BATCH_SIZE) / items.length));
    await yieldToEventLoop();
  }
}
