import { type OrderedStop, orderStops } from '@field-agent/dispatch';
import { canFail, isRequest, isUnderWay, USUAL_SPEEDS } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { useDeferredValue, useMemo } from 'react';
import { useHere, usePhone, useToday, useView } from '../../phone/context';
import { dayOf } from '../../ui/format';
import { earliestFirst } from '../tasks/facts';

export type Round = {
  /** What is left of the first day that has accepted work, in the best order. */
  stops: OrderedStop<ShownTask>[];
  next: ShownTask | undefined;
  /** Scheduled tasks that wait for an answer. */
  offered: ShownTask[];
  /** Every current task: those of `stops` in their order, then the others by time. */
  listed: ShownTask[];
};

export function useRound(): Round {
  const { view } = usePhone();
  // Ordering a long round takes longer than a tap may.
  const position = useDeferredValue(useHere());
  const today = useToday();
  const current = useDeferredValue(useView(() => view.currentTasks()));
  const vehicle = useView(() => view.agent()?.vehicleType ?? 'bike');
  const speeds = useView(() => view.business()?.vehicleSpeeds ?? USUAL_SPEEDS);
  return useMemo(() => {
    const byTime = current.filter((task) => !isRequest(task)).sort(earliestFirst);
    const accepted = byTime.filter((task) => canFail(task.status));
    const dueBy = (day: string): ShownTask[] =>
      accepted.filter((task) => isUnderWay(task.status) || dayOf(task.scheduledStart) <= day);
    const tasks = accepted[0] && dueBy(today).length === 0 ? dueBy(dayOf(accepted[0].scheduledStart)) : dueBy(today);
    const stops = orderStops({ position, now: view.serverNow(), vehicle, speeds, tasks });
    return {
      stops,
      next: stops[0]?.task,
      offered: byTime.filter((task) => task.status === 'assigned'),
      listed: [...new Set([...stops.map((stop) => stop.task), ...byTime])],
    };
  }, [current, position, today, vehicle, speeds, view]);
}
