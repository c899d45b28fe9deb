/** V8 sizes its heap by the machine's memory, and on a large one lets garbage grow to several times what is in use. */
export const HEAP_FLAGS = ['--max-semi-space-size=4', '--heap-growing-percent=30'];
/** glibc would keep freed memory apart for each thread. */
export const FEW_ARENAS = { MALLOC_ARENA_MAX: '2' };

/**
 * V8 takes these flags only at its start, so this puts a fresh Node in this process's place, with the same id.
 * An operator's own size holds. Windows cannot do it, and a parent's message channel would not survive it.
 */
export function restartWithLeanHeap(): void {
  const { execPath, execArgv, argv, env } = process;
  if (process.connected || [...execArgv, env.NODE_OPTIONS].join().includes('--max-semi-space-size')) return;
  if (process.platform !== 'win32')
    process.execve?.(execPath, [execPath, ...HEAP_FLAGS, ...execArgv, ...argv.slice(1)], { ...FEW_ARENAS, ...env });
}
