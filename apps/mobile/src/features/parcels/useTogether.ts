import type { Task } from '@field-agent/contract';
import { isUnderWay, nextStop, sharesStop } from '@field-agent/domain';
import { useReading } from '../../device/reading';
import { useView } from '../../phone/context';
import { storedPreference } from '../../phone/preference';
import { dayOf } from '../../ui/format';

/** `choices` holds what the agent ticked or unticked, by the two assignments and the kind of stop. */
type Stored = { isOn?: boolean; choices?: Record<string, boolean> };

const stored = storedPreference('together');

export type Together = {
  /** The tasks that have the same next step at the same place. */
  others: Task[];
  /** Those of them that take it with this one. */
  chosen: Task[];
  isOn: boolean;
  turn(isOn: boolean): void;
  choose(other: Task, isChosen: boolean): void;
};

/** A step cannot be undone, so nothing goes together until the agent has once switched that on. */
export function useTogether(task: Task): Together {
  const current = useView((view) => view.currentTasks());
  const { isOn = false, choices = {} } = JSON.parse(useReading(stored) ?? '{}') as Stored;
  const others = current.filter(
    (other) =>
      other.assignmentId !== task.assignmentId &&
      sharesStop(task, other) &&
      (isUnderWay(task.status) || dayOf(other.scheduledStart) === dayOf(task.scheduledStart)),
  );
  const keyOf = (other: Task): string => `${other.assignmentId} ${task.assignmentId} ${nextStop(task).kind}`;

  return {
    others,
    chosen: isOn ? others.filter((other) => choices[keyOf(other)] ?? isSameDoor(task, other)) : [],
    isOn,
    turn: (on) => stored.set(JSON.stringify({ isOn: on, choices })),
    choose(other, isChosen) {
      const live = Object.entries(choices).filter(([key]) => current.some((each) => key.startsWith(each.assignmentId)));
      stored.set(JSON.stringify({ isOn, choices: { ...Object.fromEntries(live), [keyOf(other)]: isChosen } }));
    },
  };
}

/** Two names at one address may be two flats. */
function isSameDoor(task: Task, other: Task): boolean {
  return nextStop(task).kind === 'pickup' || task.customerName.toLowerCase() === other.customerName.toLowerCase();
}
