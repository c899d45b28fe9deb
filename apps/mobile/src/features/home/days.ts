import { addDays } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { dayOf } from '../../ui/format';
import { monthOf } from '../../ui/weeks';
import { earliestFirst } from '../tasks/facts';

type Days = Map<string, ShownTask[]>;

const NONE: readonly ShownTask[] = [];

/** Gives a day's tasks, earliest first. It works out only the months that are asked for. */
export function indexByDay(tasks: readonly ShownTask[]): (day: string) => readonly ShownTask[] {
  const months = new Map<string, Days>();
  return (day) => {
    const month = monthOf(day);
    const days = months.get(month) ?? groupByDay(tasks, month);
    months.set(month, days);
    return days.get(day) ?? NONE;
  };
}

/** A request that the agent turned down was never part of their day. */
function groupByDay(tasks: readonly ShownTask[], month: string): Days {
  // Starts are in UTC, so a day's margin covers every time zone.
  const [from, to] = [addDays(month, -1), addDays(month, 32)];
  const near = tasks.filter(({ status, scheduledStart: at }) => at >= from && at < to && status !== 'declined');
  const days: Days = new Map();
  for (const task of near.sort(earliestFirst)) {
    const day = dayOf(task.scheduledStart);
    const others = days.get(day);
    if (others) others.push(task);
    else days.set(day, [task]);
  }
  return days;
}
