import { expect, test } from 'vitest';
import { ownersOfScan } from '../src/parcels.ts';

test('a new barcode goes to the task that the agent named, whatever the order of scans', () => {
  const tasks = [{ scans: [] }, { scans: ['B'] }, { scans: [], barcodes: ['C'] }].map((task) => ({
    ...task,
    events: [],
  }));
  const owners = (code, named) =>
    ownersOfScan(code, tasks, ({ scans }) => scans, tasks[named]).map((task) => tasks.indexOf(task));

  expect([owners('X', 1), owners('b', 0), owners('C', 0), owners('X', 2)]).toEqual([[1], [1], [2], []]);
});
