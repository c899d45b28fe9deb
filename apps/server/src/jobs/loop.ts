import { SECOND } from '@field-agent/domain';
import type { Logger } from 'pino';

export type Loop = {
  /** Makes sure that a run starts within `delay` milliseconds, or as soon as the present one has ended. */
  wake(delay?: number): void;
  stop(): Promise<void>;
};

/** Runs `work` again and again, never twice at once. It returns how long to rest. */
export function startLoop(log: Logger, name: string, work: () => Promise<number>): Loop {
  let timer: NodeJS.Timeout | undefined;
  let dueAt = Infinity;
  let running: Promise<void> | undefined;
  let stopped = false;

  function wake(delay = 0): void {
    const at = performance.now() + delay;
    if (at >= dueAt) return;
    dueAt = at;
    if (!running) arm();
  }

  function arm(): void {
    clearTimeout(timer);
    if (stopped) return;
    timer = setTimeout(
      () => {
        running = run();
      },
      Math.max(0, dueAt - performance.now()),
    );
  }

  async function run(): Promise<void> {
    dueAt = Infinity;
    const rest = await work().catch((err: unknown) => {
      log.error({ err }, `${name} failed`);
      return SECOND;
    });
    running = undefined;
    dueAt = Math.min(dueAt, performance.now() + rest);
    arm();
  }

  wake();
  return {
    wake,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
