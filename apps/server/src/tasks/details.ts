import type { Settings, Task, TaskDetails, TaskEdit, TaskTemplate } from '@field-agent/contract';
import {
  addressKey,
  barcodeKey,
  distanceMetres,
  dropOf,
  type FirstPickup,
  formatAmount,
  HOUR,
  isNowhere,
  minorUnits,
  pickupOf,
  type TaskPlaces,
  toIso,
} from '@field-agent/domain';
import { readAmount, readEmail, readPhone } from '../http/typed-values.ts';
import { nameKey } from '../plain-text.ts';
import { invalidField } from '../refusal.ts';
import type { DetailColumns, TaskRow } from './tables.ts';

export function detailsOf(task: DetailColumns): TaskDetails {
  return {
    templateId: task.templateId,
    customerName: task.customerName,
    customerPhone: task.customerPhone,
    customerAddress: task.customerAddress,
    dropLat: task.dropLat,
    dropLng: task.dropLng,
    merchantName: task.merchantName,
    merchantPhone: task.merchantPhone,
    pickupAddress: task.pickupAddress,
    pickupLat: task.pickupLat,
    pickupLng: task.pickupLng,
    scheduledStart: toIso(task.scheduledStart),
    scheduledEnd: toIso(task.scheduledEnd),
    readyAt: toIso(task.readyAt),
    fee: formatAmount(task.fee, task.currency),
    currency: task.currency,
    dispatchNotes: task.dispatchNotes,
    ...(task.cashToCollect !== null &&
      task.cashCurrency !== null && {
        cashToCollect: formatAmount(task.cashToCollect, task.cashCurrency),
        cashCurrency: task.cashCurrency,
      }),
    ...(task.barcodes !== null && { barcodes: JSON.parse(task.barcodes) as string[] }),
  };
}

export function firstPickupOf({ firstPickup }: TaskRow): FirstPickup | undefined {
  return firstPickup === null ? undefined : (JSON.parse(firstPickup) as FirstPickup);
}

/** The assignment keeps its own copy of the template's name and kind, so history outlives the template. */
export function detailsForAgent(
  task: DetailColumns,
  settings: Settings,
): TaskDetails & Pick<Task, 'templateName' | 'serviceVisit'> {
  const template = findTemplate(settings, task.templateId);
  return { ...detailsOf(task), templateName: template?.name ?? null, serviceVisit: template?.serviceVisit ?? false };
}

/** Only what is switched on, so that a plain task carries nothing. */
export function requirementsOf(task: DetailColumns, settings: Settings): Task['requires'] {
  const { fields = [], ...switches } = findTemplate(settings, task.templateId)?.requires ?? {};
  const on = Object.entries(switches).filter(([, isOn]) => isOn);
  if (on.length + fields.length === 0) return undefined;
  return { ...Object.fromEntries(on), ...(fields.length > 0 && { fields, region: settings.region }) };
}

export function findTemplate(settings: Settings, id: string | null | undefined): TaskTemplate | undefined {
  return settings.taskTemplates.find((template) => template.id === id);
}

/** Checks what the office sent, on top of the `stored` details for an edit, and fills in what it left out. */
export function readDetails(
  sent: TaskEdit & Partial<Pick<Task, 'kind'>>,
  settings: Settings,
  now: number,
  stored?: TaskRow,
): DetailColumns {
  if (sent.requestExpiresAt && (stored ?? sent).kind === 'on_demand') {
    throw invalidField('requestExpiresAt', 'is only for a scheduled task. An on-demand request waits for offerSeconds');
  }
  const given = { ...(stored && whatStillHolds(stored, sent)), ...sent };
  const template = findTemplate(settings, given.templateId);
  if (given.templateId && !template && given.templateId !== stored?.templateId) {
    throw invalidField('templateId', 'names no task template');
  }
  if (sent.teamId && !settings.teams.some(({ id }) => id === sent.teamId))
    throw invalidField('teamId', 'names no team');
  const places = readPlaces(given, settings.region);
  const currency = given.currency ?? settings.currency;
  const feeTemplate = currency === settings.currency ? template : undefined;
  const window = readWindow(given, now);
  return {
    templateId: given.templateId ?? null,
    ...places,
    customerKey: nameKey(places.customerName),
    addressKey: addressKey(places.customerAddress),
    ...window,
    requestExpiresAt: readDeadline(sent, window, stored),
    readyAt: given.readyAt ? Date.parse(given.readyAt) : null,
    fee: given.fee === undefined ? defaultFee(feeTemplate, places, currency) : readAmount('fee', given.fee, currency),
    currency,
    dispatchNotes: given.dispatchNotes?.trim() ?? '',
    ...readCash(given, currency),
    barcodes: readBarcodes(given),
    teamId: given.teamId ?? null,
    customerEmail: readEmail('customerEmail', given.customerEmail) ?? '',
  };
}

/** A pin belongs to its address. Kept under a new one, it would send Directions to the old door. */
export function whatStillHolds(stored: DetailColumns, sent: TaskEdit): TaskEdit {
  const changes = (field: 'customerAddress' | 'pickupAddress'): boolean =>
    sent[field] !== undefined && (sent[field]?.trim() ?? '') !== stored[field];
  return {
    ...detailsOf(stored),
    customerEmail: stored.customerEmail,
    teamId: stored.teamId,
    ...(changes('customerAddress') && { dropLat: null, dropLng: null }),
    ...(changes('pickupAddress') && { pickupLat: null, pickupLng: null }),
  };
}

function readCash(given: TaskEdit, taskCurrency: string): Pick<DetailColumns, 'cashToCollect' | 'cashCurrency'> {
  const cashCurrency = given.cashCurrency ?? taskCurrency;
  const cashToCollect = readAmount('cashToCollect', given.cashToCollect ?? '0', cashCurrency);
  return cashToCollect > 0 ? { cashToCollect, cashCurrency } : { cashToCollect: null, cashCurrency: null };
}

function readBarcodes({ barcodes }: TaskEdit): string | null {
  const distinct = new Map(barcodes?.map((code) => [barcodeKey(code), code.trim()]));
  return distinct.size > 0 ? JSON.stringify([...distinct.values()]) : null;
}

function readPlaces(given: TaskEdit, region: string): TaskPlaces {
  const [dropLat, dropLng] = readCoordinates('drop', given.dropLat, given.dropLng);
  const [pickupLat, pickupLng] = readCoordinates('pickup', given.pickupLat, given.pickupLng);
  const customerAddress = given.customerAddress?.trim() ?? '';
  if (!customerAddress && dropLat === null)
    throw invalidField('customerAddress', 'is required when there are no drop coordinates');
  return {
    customerName: given.customerName?.trim() ?? '',
    customerPhone: readPhone('customerPhone', given.customerPhone, region) ?? '',
    customerAddress,
    dropLat,
    dropLng,
    merchantName: given.merchantName?.trim() ?? '',
    merchantPhone: readPhone('merchantPhone', given.merchantPhone, region) ?? '',
    pickupAddress: given.pickupAddress?.trim() ?? '',
    pickupLat,
    pickupLng,
  };
}

function readCoordinates(
  stop: string,
  lat: number | null = null,
  lng: number | null = null,
): [number | null, number | null] {
  if (lat === null && lng !== null) throw invalidField(`${stop}Lat`, `is required with ${stop}Lng`);
  if (lng === null && lat !== null) throw invalidField(`${stop}Lng`, `is required with ${stop}Lat`);
  return isNowhere(lat, lng) ? [null, null] : [lat, lng];
}

type Window = Pick<DetailColumns, 'scheduledStart' | 'scheduledEnd'>;

/** A deadline belongs to the window that it was set for. */
function readDeadline({ requestExpiresAt }: TaskEdit, window: Window, stored?: DetailColumns): number | null {
  if (requestExpiresAt !== undefined) return requestExpiresAt === null ? null : Date.parse(requestExpiresAt);
  const stays = window.scheduledStart === stored?.scheduledStart && window.scheduledEnd === stored.scheduledEnd;
  return stays ? stored.requestExpiresAt : null;
}

function readWindow(given: TaskEdit, now: number): Window {
  const end = given.scheduledEnd === undefined ? undefined : Date.parse(given.scheduledEnd);
  const scheduledStart =
    given.scheduledStart === undefined ? Math.min(now, end ?? now) : Date.parse(given.scheduledStart);
  const scheduledEnd = end ?? scheduledStart + HOUR;
  if (scheduledEnd < scheduledStart) throw invalidField('scheduledEnd', 'must not be before scheduledStart');
  return { scheduledStart, scheduledEnd };
}

function defaultFee(template: TaskTemplate | undefined, places: TaskPlaces, currency: string): number {
  const { baseFee = '0', feePerKm = '0' } = template ?? {};
  const [from, to] = [pickupOf(places)?.point, dropOf(places).point];
  const kilometres = from && to ? distanceMetres(from, to) / 1000 : 0;
  return (
    minorUnits({ amount: baseFee, currency }) + Math.round(minorUnits({ amount: feePerKm, currency }) * kilometres)
  );
}
