import { useEffect, useRef } from 'react';
import { AppState, Platform } from 'react-native';
import { useInForeground } from '../../device/foreground';
import { locationPermission } from '../../device/location';
import type { PermissionState } from '../../device/permission';
import { notificationPermission } from '../../device/push';
import { useReading } from '../../device/reading';
import { usePhone, useView } from '../../phone/context';

function forOffice(state: PermissionState): Exclude<PermissionState, 'unavailable'> {
  return state === 'unavailable' ? 'denied' : state;
}

/** Keeps up with what the phone permits, and tells the office, who can then see why an agent gets no work. */
export function usePermissions(): void {
  const phone = usePhone();
  const inForeground = useInForeground();
  const location = useReading(locationPermission);
  const notifications = useReading(notificationPermission);
  const loginId = useView((view) => view.isReachable() && view.login()?.id);
  const told = useRef('');

  // The agent may be coming back from the settings.
  useEffect(() => {
    const check = (): void => void Promise.all([locationPermission.check(), notificationPermission.check()]);
    if (inForeground) check();
    // Android's quick settings cover the app without sending it to the background.
    const focus = Platform.OS === 'android' ? AppState.addEventListener('focus', check) : undefined;
    return () => focus?.remove();
  }, [inForeground]);

  useEffect(() => {
    const news = [loginId, location, notifications].join();
    if (!loginId || !location || !notifications || news === told.current) return;
    const body = { location: forOffice(location), notifications: forOffice(notifications) };
    void phone.call('PUT /me/device', { body }).then(({ kind }) => (told.current = kind === 'ok' ? news : ''));
  }, [phone, loginId, location, notifications]);
}
