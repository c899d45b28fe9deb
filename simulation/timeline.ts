import { setImmediate } from 'node:timers/promises';

type Event = { at: number; run: () => unknown };

/** Virtual time. One event runs at a time, with all that it sets off, so the same seed gives the same run. */
export class Timeline {
  now: number;
  /** Latest first. */
  readonly #events: Event[] = [];

  constructor(start: number) {
    this.now = start;
  }

  /** Returns a function that cancels the event. If `run` returns a promise, no time passes until it settles. */
  after(delay: number, run: () => unknown): () => void {
    const event = { at: this.now + Math.round(delay), run };
    this.#events.splice(this.#events.findLastIndex(({ at }) => at > event.at) + 1, 0, event);
    return () => {
      const index = this.#events.lastIndexOf(event);
      if (index >= 0) this.#events.splice(index, 1);
    };
  }

  wait(delay: number): Promise<void> {
    return new Promise((resolve) => void this.after(delay, resolve));
  }

  async pass(duration: number): Promise<void> {
    const end = this.now + duration;
    for (;;) {
      await setImmediate();
      const event = this.#events.at(-1);
      if (!event || event.at > end) break;
      this.#events.pop();
      this.now = Math.max(this.now, event.at);
      await event.run();
    }
    this.now = end;
  }

  /** Time in which everything sleeps. Timers fire late, as they do on a phone in a drawer. */
  skip(duration: number): void {
    this.now += duration;
  }
}
