// `npm run simulate -- --seed N --shifts N`. Each seed from N upwards gives up to twenty of the shifts.
import { parseArgs } from 'node:util';
import { printTable } from '../../bench/support/figures.ts';
import { SHIFTS_PER_SEED, simulate } from '../../simulation/run.ts';
import { fail } from '../programs.ts';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, shifts: { type: 'string', default: '100' } },
});
if (!/^\d+$/.test(values.seed) || !/^[1-9]\d*$/.test(values.shifts)) fail('--seed and --shifts take whole numbers.');

const totals = new Map<string, number>();
let shifts = Number(values.shifts);
// A long run can be cut short. It finishes its seed, and still prints its counts.
process.on('SIGINT', () => (shifts = 0));
for (let seed = Number(values.seed), done = 0; done < shifts; seed++, done += SHIFTS_PER_SEED) {
  const counts = await simulate(seed, Math.min(SHIFTS_PER_SEED, shifts - done)).catch((error: unknown) => {
    console.error(error);
    return fail(
      `\nSeed ${seed} failed. Repeat it with: npm run simulate -- --seed ${seed} --shifts ${SHIFTS_PER_SEED}`,
    );
  });
  for (const [name, count] of Object.entries(counts)) totals.set(name, (totals.get(name) ?? 0) + count);
  console.error(`Seed ${seed} held: ${totals.get('Shifts')} shifts in ${Math.round(process.uptime())} s`);
}
printTable(
  ['What happened', 'Times'],
  [...totals].sort(([a], [b]) => a.localeCompare(b)),
);
console.log('Nothing was lost.');
