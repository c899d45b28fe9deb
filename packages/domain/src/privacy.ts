import type { StatusEvent } from './action.ts';
import type { Proof } from './proof.ts';
import type { TaskStatus } from './status.ts';
import { HOUR } from './time.ts';

export const CUSTOMER_DATA_LIFETIME: number = 48 * HOUR;

type Ending = { status: TaskStatus; endedAt: string | null };

type WithCustomerData = Ending & {
  withheld: boolean;
  customerPhone: string;
  customerAddress: string;
  dropLat: number | null;
  dropLng: number | null;
  dispatchNotes: string;
  barcodes?: string[];
  proof: Proof | null;
  events: StatusEvent[];
  edits: unknown[];
};

/** An agent has no more need of a customer's details once they decline, or two days after the end. */
function isDue({ status, endedAt }: Ending, now: number): boolean {
  return endedAt !== null && (status === 'declined' || Date.parse(endedAt) + CUSTOMER_DATA_LIFETIME <= now);
}

export function withholdWhenDue<Task extends WithCustomerData>(task: Task, now: number): Task {
  return !task.withheld && isDue(task, now) ? withholdCustomerData(task) : task;
}

/** A message goes with the last of the agent's `assignments` of its task. One written after the end has its own two days. */
export function isMessageWithheld({ at }: { at: string }, assignments: Ending[], now: number): boolean {
  const isOld = Date.parse(at) + CUSTOMER_DATA_LIFETIME <= now;
  return (
    assignments.length > 0 && assignments.every((each) => isDue(each, now) && (isOld || at <= (each.endedAt ?? '')))
  );
}

export function withholdCustomerData<Task extends WithCustomerData>(task: Task): Task {
  const { barcodes: _barcodes, ...kept } = task;
  return {
    ...(kept as Task),
    withheld: true,
    customerPhone: '',
    customerAddress: '',
    dropLat: null,
    dropLng: null,
    dispatchNotes: '',
    proof: null,
    edits: [],
    // Where "delivered" was tapped is the customer's door.
    events: task.events.map(({ lat: _lat, lng: _lng, barcodes: _scanned, note, ...event }) =>
      event.status === 'declined' && note !== undefined ? { ...event, note } : event,
    ),
  };
}
