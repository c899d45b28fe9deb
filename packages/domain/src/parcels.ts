import { nextStop, type Stop, type TaskPlaces } from './geo.ts';
import { canFail, type TaskStatus } from './status.ts';
import { addressKey } from './text.ts';

export const BARCODE_LIMITS = { perTask: 100, length: 200 } as const;

export type ParcelTask = {
  barcodes?: string[];
  requires?: { scan?: boolean };
  events: { status: TaskStatus; barcodes?: string[] }[];
};

export function needsScan({ requires }: Pick<ParcelTask, 'requires'>, step: TaskStatus | undefined): boolean {
  return requires?.scan === true && (step === 'picked_up' || step === 'delivered');
}

/** An iPhone reads a UPC-A code as EAN-13, with a zero in front. People type in any case, and in groups. */
export function barcodeKey(code: string): string {
  return code
    .replace(/\s/g, '')
    .replace(/^0(?=\d{12}$)/, '')
    .toUpperCase();
}

export function hasBarcode(codes: readonly string[], code: string): boolean {
  return codes.map(barcodeKey).includes(barcodeKey(code));
}

/** Those that the office listed, or else those that were scanned at the pickup. */
export function parcelsOf({ barcodes, events }: ParcelTask): string[] {
  return barcodes ?? events.find(({ status }) => status === 'picked_up')?.barcodes ?? [];
}

/** The tasks that list or hold this barcode. A new one goes only to the task that the agent `named`, if that lists none. */
export function ownersOfScan<Task extends ParcelTask>(
  code: string,
  tasks: Task[],
  scansOf: (task: Task) => string[],
  named: Task | undefined,
): Task[] {
  const owners = tasks.filter((task) => hasBarcode([...parcelsOf(task), ...scansOf(task)], code));
  if (owners.length > 0) return owners;
  return named && parcelsOf(named).length === 0 && code.length <= BARCODE_LIMITS.length ? [named] : [];
}

export function isFullyScanned(task: ParcelTask, scanned: readonly string[] = []): boolean {
  return scanned.length > 0 && parcelsOf(task).every((code) => hasBarcode(scanned, code));
}

type Stepping = TaskPlaces & { status: TaskStatus; serviceVisit: boolean };

/** Whether two tasks have the same next step at the same place. */
export function sharesStop(a: Stepping, b: Stepping): boolean {
  const inStep = a.status === b.status && a.serviceVisit === b.serviceVisit && canFail(a.status);
  return inStep && placeOf(nextStop(a)) === placeOf(nextStop(b));
}

function placeOf({ kind, address, point }: Stop): string {
  return `${kind} ${addressKey(address) || `${point?.lat} ${point?.lng}`}`;
}
