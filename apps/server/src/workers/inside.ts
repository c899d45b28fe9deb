import { on } from 'node:events';

// Ctrl-C and systemd signal every process of the server, which finishes its requests before it ends its workers.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const messages = on(process, 'message', { close: ['disconnect'] });

/** Gives nothing once the server is gone. */
export async function nextMessage<Message>(): Promise<Message | undefined> {
  const { value } = await messages.next();
  return value?.[0] as Message | undefined;
}

/** With the server gone, the worker ends here. */
export async function takeOrder<Order>(): Promise<Order> {
  return (await nextMessage<Order>()) ?? process.exit();
}

export function answer(message: object): void {
  process.send?.(message);
}
