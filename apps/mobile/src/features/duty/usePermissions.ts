import { useEffect, useRef } from 'react';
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
    if (inForeground) void Promise.all([locationPermission.check(), notificationPermission.check()]);
  }, [inForeground]);

  useEffect(() => {
    const news = [loginId, location, notifications].join();
    if (!loginId || !location || !notifications || news === told.current) return;
    const body = { location: forOffice(location), notifications: forOffice(notifications) };
    void phone.call('PUT /me/device', { body }).then(({ kind }) => (told.current = kind === 'ok' ? news : ''));
  }, [phone, loginId, location, notifications]);
}
