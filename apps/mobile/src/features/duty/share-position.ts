import { SECOND } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { type Fix, FIX_EVERY } from '../../device/fix';
import { useInForeground } from '../../device/foreground';
import { locationPermission, startTracking, stopTracking } from '../../device/location';
import { noteFix } from '../../device/position';
import { createReading, type Reading, useReading } from '../../device/reading';
import { usePhone, useView } from '../../phone/context';
import { openOnThisDevice } from '../../phone/open';
import { isDue, isOnDuty, type Report } from './position-reports';

/** Longer than the time between two fixes, so that their tasks overlap. */
const LONGEST_WAIT_FOR_QUEUE = FIX_EVERY + 5 * SECOND;

export const sharingPosition: Reading<boolean> = createReading(false);

let screensPhone: Phone | undefined;
/** Android can discard the screens, or restart the app without them, while the fixes go on. */
let backgroundPhone: Promise<Phone> | undefined;
let lastReport: Report | undefined;
let switching = Promise.resolve();

/** In turn, so that a quick off and on cannot end as off. */
function setTracking(on: boolean): Promise<void> {
  if (!on) lastReport = undefined;
  switching = switching.then(on ? startTracking : stopTracking).then(() => sharingPosition.set(on), console.warn);
  return switching;
}

function closeBackgroundPhone(): void {
  backgroundPhone?.then((phone) => phone.close(), console.warn);
  backgroundPhone = undefined;
}

/** Five decimals are about a metre. */
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

export async function sharePosition(fix: Fix): Promise<void> {
  noteFix(fix);
  const phone = screensPhone ?? (await (backgroundPhone ??= openOnThisDevice()).catch(closeBackgroundPhone));
  if (!phone) return;
  if (isOnDuty(phone.view)) await reportIfDue(phone, fix);
  if (AppState.currentState === 'background' && phone.view.isReachable()) await untilSent(phone);
  if (isOnDuty(phone.view)) return;
  closeBackgroundPhone();
  await setTracking(false);
}

/** In the background Android stops the app's timers when this task ends, and a slow photo would start over. */
function untilSent(phone: Phone): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(finish, LONGEST_WAIT_FOR_QUEUE);
    const unsubscribe = phone.subscribe(finishIfSent);
    finishIfSent();

    function finishIfSent(): void {
      if (phone.view.unsent().length === 0) finish();
    }
    function finish(): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve();
    }
  });
}

async function reportIfDue(phone: Phone, fix: Fix): Promise<void> {
  const report: Report = { point: { lat: rounded(fix.point.lat), lng: rounded(fix.point.lng) }, at: Date.now() };
  if (!isDue(lastReport, report)) return;
  lastReport = report;
  report.lost = !(await phone.reportPosition(report.point));
}

export function usePositionSharing(): void {
  const phone = usePhone();
  const inForeground = useInForeground();
  const permission = useReading(locationPermission);
  const onDuty = useView(isOnDuty);

  useEffect(() => {
    closeBackgroundPhone();
    screensPhone = phone;
    return () => (screensPhone = undefined);
  }, [phone]);

  useEffect(() => {
    if (permission === undefined) return;
    const wanted = onDuty && permission === 'granted';
    if (inForeground || !wanted) void setTracking(wanted);
  }, [onDuty, permission, inForeground]);
}
