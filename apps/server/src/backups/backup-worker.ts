// A backup reads every row. In a process of its own it holds up no request, and its memory goes back afterwards.
import { errorMessage } from '../operator-error.ts';
import { answer, nextMessage, takeOrder } from '../workers/inside.ts';
import { backUp, type BackupOrder } from './back-up.ts';

export type BackupOutcome = { failure?: string };

const order = await takeOrder<BackupOrder>();
const stopping = new AbortController();
void nextMessage<'stop'>().then(() => stopping.abort());
try {
  await backUp(order, stopping.signal);
  answer({} satisfies BackupOutcome);
} catch (error) {
  answer({ failure: errorMessage(error) } satisfies BackupOutcome);
}
