// A round shares the event loop with requests, so it does long work a slice at a time.
import { setImmediate } from 'node:timers/promises';

const ROWS_PER_SLICE = 300;
const CHANGES_PER_BATCH = 50;
const MILLISECONDS_PER_SLICE = 5;

export async function inSlices<Item>(items: Item[], work: (slice: Item[]) => Promise<void>): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_SLICE) {
    await setImmediate();
    await work(items.slice(start, start + ROWS_PER_SLICE));
  }
}

/** Submits a batch at once, so that it shares a commit, and the next only when that is done. */
export async function inBatches<Item>(items: Item[], submit: (item: Item) => Promise<void>): Promise<void> {
  for (let start = 0; start < items.length; start += CHANGES_PER_BATCH) {
    await Promise.all(items.slice(start, start + CHANGES_PER_BATCH).map((item) => submit(item)));
  }
}

/** Real time decides only where the pauses fall, never the result. */
export async function withPauses<Result>(steps: Generator<void, Result>): Promise<Result> {
  for (;;) {
    await setImmediate();
    const until = performance.now() + MILLISECONDS_PER_SLICE;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < until);
  }
}
