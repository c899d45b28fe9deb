// A large sheet takes seconds to parse, and its memory goes back with this process.
import { answer, takeOrder } from '../workers/inside.ts';
import { SheetFault } from './sheet/faults.ts';
import { readSheet, type SheetRequest } from './sheet/read-sheet.ts';

try {
  const sheet = await readSheet(await takeOrder<SheetRequest>());
  answer(sheet.summary);
  for (;;) answer(sheet.nextOrders(await takeOrder<number>()));
} catch (error) {
  if (!(error instanceof SheetFault)) throw error;
  answer({ code: error.code, message: error.message });
}
