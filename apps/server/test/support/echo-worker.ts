import { answer, takeOrder } from '../../src/workers/inside.ts';

for (;;) {
  const order = await takeOrder();
  if (order === 'throw') throw new Error('Told to throw');
  answer({ order, pid: process.pid });
}
