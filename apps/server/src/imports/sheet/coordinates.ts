import type { SheetField } from '@field-agent/contract';
import { distanceMetres, isNowhere, type Point } from '@field-agent/domain';
import { plainFigures } from './cells.ts';
import { readAll, ValueFault } from './faults.ts';
import type { Row } from './row.ts';

export type Axes = [lat: SheetField, lng: SheetField];

const FARTHEST_DELIVERY_METRES = 300_000;

/** From Cape Horn to Svalbard. */
export function isInhabitedLatitude(lat: number): boolean {
  return lat > -56 && lat < 79;
}

export function toDegrees(text: string): number {
  const [, figures, side = ''] =
    /^([-+]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?) ?°? ?([NSEW])?$/i.exec(plainFigures(text)) ?? [];
  const degrees = Number(figures?.replace(',', '.'));
  return /[SW]/i.test(side) ? -Math.abs(degrees) : degrees;
}

/** Whether most rows make sense only the other way round: they lie where nobody lives, or far from `home`. */
export function areSwapped(rows: Row[], [latField, lngField]: Axes, home: Point | null): boolean {
  const isNearHome = (point: Point): boolean => !!home && distanceMetres(home, point) < FARTHEST_DELIVERY_METRES;
  let [pairs, swapped] = [0, 0];
  for (const row of rows) {
    const [lat, lng] = [toDegrees(row.text(latField)), toDegrees(row.text(lngField))];
    if (!lat || !lng) continue;
    pairs++;
    const isUninhabited = !isInhabitedLatitude(lat) && Math.abs(lat) <= 180 && isInhabitedLatitude(lng);
    // Where the two are nearly equal, as in Cairo, both readings are within a day's drive.
    if (isUninhabited || (Math.abs(lat - lng) > 10 && isNearHome({ lat: lng, lng: lat }))) swapped++;
  }
  return swapped >= 3 && swapped > pairs * 0.8;
}

export function readPoint(row: Row, [latField, lngField]: Axes): Point | undefined {
  const within = (most: number, name: string) => (text: string) => {
    const degrees = toDegrees(text);
    if (!(Math.abs(degrees) <= most)) throw new ValueFault(`is not a ${name} from -${most} to ${most}`);
    return degrees;
  };
  const [lat, lng] = readAll(
    () => row.read(latField, within(90, 'latitude')),
    () => row.read(lngField, within(180, 'longitude')),
  );
  if (isNowhere(lat, lng)) return undefined;
  if (lat === undefined) throw row.fault(lngField, 'has no latitude to go with it');
  if (lng === undefined) throw row.fault(latField, 'has no longitude to go with it');
  if (!isInhabitedLatitude(lat)) throw row.fault(latField, 'lies near a pole. Are latitude and longitude swapped?');
  return { lat, lng };
}
