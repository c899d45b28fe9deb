import { hasReached, type TaskStatus } from './status.ts';

export type Point = { lat: number; lng: number };

export type Stop = { kind: 'pickup' | 'drop'; name: string; phone: string; address: string; point: Point | null };

export type TaskPlaces = {
  merchantName: string;
  merchantPhone: string;
  pickupAddress: string;
  pickupLat: number | null;
  pickupLng: number | null;
  customerName: string;
  customerPhone: string;
  customerAddress: string;
  dropLat: number | null;
  dropLng: number | null;
};

export const EARTH_RADIUS_METRES = 6_371_008.8;
export const RADIANS_PER_DEGREE: number = Math.PI / 180;

export function distanceMetres(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function toPoint(lat: number | null, lng: number | null): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Other systems send 0,0 for "not known", and nobody delivers to the open sea. */
export function isNowhere(lat: number | null | undefined, lng: number | null | undefined): boolean {
  return !lat && !lng;
}

/** A task's pickup as it was before a handover point took its place. */
export type FirstPickup = Pick<TaskPlaces, 'pickupAddress' | 'pickupLat' | 'pickupLng'>;

/** Where the goods came from, and go back to. */
export function originOf(task: FirstPickup & { firstPickup?: FirstPickup }): FirstPickup {
  const { pickupAddress, pickupLat, pickupLng } = task.firstPickup ?? task;
  return { pickupAddress, pickupLat, pickupLng };
}

/** Where the goods of an ended task are to be found, with the pin if the task knows one. */
export function whereGoodsAre(task: Parameters<typeof originOf>[0] & { goodsDestination: string | null }): FirstPickup {
  const origin = originOf(task);
  const pickupAddress = task.goodsDestination ?? origin.pickupAddress;
  const { pickupLat = null, pickupLng = null } =
    [origin, task].find((each) => each.pickupAddress === pickupAddress) ?? {};
  return { pickupAddress, pickupLat, pickupLng };
}

export function pickupOf(task: TaskPlaces): Stop | null {
  const point = toPoint(task.pickupLat, task.pickupLng);
  if (!task.pickupAddress && !point) return null;
  return { kind: 'pickup', name: task.merchantName, phone: task.merchantPhone, address: task.pickupAddress, point };
}

export function dropOf(task: TaskPlaces): Stop {
  const point = toPoint(task.dropLat, task.dropLng);
  return { kind: 'drop', name: task.customerName, phone: task.customerPhone, address: task.customerAddress, point };
}

export function stopsOf(task: TaskPlaces): Stop[] {
  return [pickupOf(task), dropOf(task)].filter((stop) => stop !== null);
}

export function nextStop(task: TaskPlaces & { status: TaskStatus }): Stop {
  return (hasReached(task.status, 'picked_up') ? null : pickupOf(task)) ?? dropOf(task);
}
