import { answer, takeOrder } from '../../src/workers/in-worker.ts';

for (;;) {
  const order = await takeOrder();
  if (order === 'throw') throw new Error('Told to throw');
  answer({ order, pid: process.pid });
}
