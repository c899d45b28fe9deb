import type { Phone } from '@field-agent/sync';
import { useEffect } from 'react';
import { useInForeground } from '../../device/foreground';
import { type Fix, locationPermission, startTracking, stopTracking } from '../../device/location';
import { noteFix } from '../../device/position';
import { createReading, type Reading, useReading } from '../../device/reading';
import { usePhone, useView } from '../../phone/context';
import { isDue, isOnDuty, type Report } from './position-reports';

export const sharingPosition: Reading<boolean> = createReading(false);

let shift: { phone: Phone; last?: Report } | undefined;

/** Five decimals are about a metre. */
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

export async function sharePosition(fix: Fix): Promise<void> {
  noteFix(fix);
  const own = shift;
  if (!own || !isOnDuty(own.phone.view)) return;
  const { last } = own;
  const report = { point: fix.point, at: Date.now() };
  if (!isDue(last, report)) return;
  own.last = report;
  const body = { lat: rounded(fix.point.lat), lng: rounded(fix.point.lng) };
  const result = await own.phone.call('PUT /me/position', { body });
  if (result.kind !== 'ok' && result.kind !== 'refused') own.last = last;
}

export function usePositionSharing(): void {
  const phone = usePhone();
  const inForeground = useInForeground();
  const permission = useReading(locationPermission);
  const wanted = useView(isOnDuty) && permission === 'granted';

  useEffect(() => {
    if (!wanted) return undefined;
    shift = { phone };
    return () => {
      shift = undefined;
      sharingPosition.set(false);
      stopTracking().catch(console.warn);
    };
  }, [wanted, phone]);

  useEffect(() => {
    if (wanted && inForeground) startTracking().then(() => sharingPosition.set(shift !== undefined), console.warn);
  }, [wanted, inForeground, phone]);
}
