import type { StatusEvent } from './action.ts';
import type { Proof } from './proof.ts';
import type { TaskStatus } from './status.ts';
import { HOUR } from './time.ts';

export const CUSTOMER_DATA_LIFETIME: number = 48 * HOUR;

type WithCustomerData = {
  status: TaskStatus;
  endedAt: string | null;
  withheld: boolean;
  customerPhone: string;
  customerAddress: string;
  dropLat: number | null;
  dropLng: number | null;
  dispatchNotes: string;
  proof: Proof | null;
  events: StatusEvent[];
  edits: unknown[];
};

/** An agent has no more need of a customer's details once they decline, or two days after the end. */
export function withholdWhenDue<Task extends WithCustomerData>(task: Task, now: number): Task {
  if (task.withheld || task.endedAt === null) return task;
  const due = task.status === 'declined' || Date.parse(task.endedAt) + CUSTOMER_DATA_LIFETIME <= now;
  return due ? withholdCustomerData(task) : task;
}

export function withholdCustomerData<Task extends WithCustomerData>(task: Task): Task {
  return {
    ...task,
    withheld: true,
    customerPhone: '',
    customerAddress: '',
    dropLat: null,
    dropLng: null,
    dispatchNotes: '',
    proof: null,
    edits: [],
    // Where "delivered" was tapped is the customer's door.
    events: task.events.map(({ lat: _lat, lng: _lng, note, ...event }) =>
      event.status === 'declined' && note !== undefined ? { ...event, note } : event,
    ),
  };
}
