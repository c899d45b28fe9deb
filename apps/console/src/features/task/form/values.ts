import type { Merchant, NewTask, OfficeTask, TaskEdit, TaskTemplate } from '@field-agent/contract';
import { whereGoodsAre } from '@field-agent/domain';
import { fromWallClock, wallClock } from '../../../ui/wall-clock.ts';
import type { Place } from '../../places/PlaceField.tsx';

export const NO_PLACE: Place = { address: '', lat: null, lng: null };

export const EMPTY_TASK = {
  kind: 'on_demand' as NewTask['kind'],
  agentId: null as string | null,
  templateId: null as string | null,
  merchantName: '',
  merchantPhone: '',
  pickupAddress: NO_PLACE,
  customerName: '',
  customerPhone: '',
  customerEmail: '',
  customerAddress: NO_PLACE,
  scheduledStart: '',
  scheduledEnd: '',
  readyAt: '',
  fee: '',
  cashToCollect: '',
  barcodes: '',
  teamId: null as string | null,
  dispatchNotes: '',
};

/** Named as the API names them, so that a refusal finds its field. Times are the business's wall clock. */
export type TaskValues = typeof EMPTY_TASK;

export const LABELS: Record<keyof TaskValues, string> = {
  kind: 'When',
  agentId: 'Agent',
  templateId: 'Template',
  merchantName: 'Merchant name',
  merchantPhone: 'Merchant phone',
  pickupAddress: 'Pickup address',
  customerName: 'Customer name',
  customerPhone: 'Customer phone',
  customerEmail: 'Customer email',
  customerAddress: 'Customer address',
  scheduledStart: 'From',
  scheduledEnd: 'Until',
  readyAt: 'Goods ready at',
  fee: "Agent's fee",
  cashToCollect: 'Cash to collect',
  barcodes: 'Barcodes, one on each line',
  teamId: 'Team',
  dispatchNotes: 'Notes for the agent',
};

export function pickupValuesOf({ name, phone, address, lat, lng }: Merchant): Partial<TaskValues> {
  return { merchantName: name, merchantPhone: phone, pickupAddress: { address, lat, lng } };
}

/** A business with one template, or one place to pick up, is not asked to choose it for every task. */
export function usualValues(templates: TaskTemplate[], merchants: Merchant[]): TaskValues {
  const template = templates.length === 1 ? templates[0] : undefined;
  const merchant = merchants.length === 1 && !template?.serviceVisit ? merchants[0] : undefined;
  return { ...EMPTY_TASK, templateId: template?.id ?? null, ...(merchant && pickupValuesOf(merchant)) };
}

export function valuesOf(task: OfficeTask, timeZone: string): TaskValues {
  const { kind, templateId, merchantName, merchantPhone, customerName, customerPhone, customerEmail } = task;
  return {
    kind,
    templateId,
    merchantName,
    merchantPhone,
    customerName,
    customerPhone,
    customerEmail,
    agentId: null,
    pickupAddress: { address: task.pickupAddress, lat: task.pickupLat, lng: task.pickupLng },
    customerAddress: { address: task.customerAddress, lat: task.dropLat, lng: task.dropLng },
    scheduledStart: wallClock(task.scheduledStart, timeZone),
    scheduledEnd: wallClock(task.scheduledEnd, timeZone),
    readyAt: wallClock(task.readyAt, timeZone),
    fee: task.fee,
    cashToCollect: task.cashToCollect ?? '',
    barcodes: task.barcodes?.join('\n') ?? '',
    teamId: task.teamId,
    dispatchNotes: task.dispatchNotes,
  };
}

/** The next attempt starts where the goods were left, asks for the cash that is left, and needs a window of its own. */
export function retryValuesOf(task: OfficeTask, timeZone: string): TaskValues {
  return {
    ...valuesOf({ ...task, ...whereGoodsAre(task), cashToCollect: task.cashStillDue }, timeZone),
    scheduledStart: '',
    scheduledEnd: '',
    readyAt: '',
  };
}

/** An empty window or fee is left out, for the server to fill in. */
export function toTaskEdit(values: Partial<TaskValues>, timeZone: string): TaskEdit {
  const {
    kind,
    agentId,
    pickupAddress: pickup,
    customerAddress: drop,
    readyAt,
    cashToCollect,
    barcodes,
    ...rest
  } = values;
  const instant = (typed: string | undefined): string | undefined =>
    typed ? fromWallClock(typed, timeZone) : undefined;
  return {
    ...rest,
    ...(pickup && { pickupAddress: pickup.address, pickupLat: pickup.lat, pickupLng: pickup.lng }),
    ...(drop && { customerAddress: drop.address, dropLat: drop.lat, dropLng: drop.lng }),
    scheduledStart: instant(values.scheduledStart),
    scheduledEnd: instant(values.scheduledEnd),
    readyAt: readyAt === '' ? null : instant(readyAt),
    fee: values.fee || undefined,
    cashToCollect: cashToCollect === '' ? null : cashToCollect,
    barcodes: barcodes?.split('\n').filter((code) => code.trim()),
  };
}

export function toNewTask(values: Partial<TaskValues> & Pick<TaskValues, 'kind'>, timeZone: string): NewTask {
  const { kind, agentId } = values;
  const shown = kind === 'scheduled' ? values : { ...values, scheduledStart: '', scheduledEnd: '' };
  return { ...toTaskEdit(shown, timeZone), kind, agentId };
}
