/** Receives the completed share of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets pending touches and frames run between two batches of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
