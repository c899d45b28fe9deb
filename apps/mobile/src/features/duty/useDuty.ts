import { useEffect } from 'react';
import { useInForeground } from '../../device/foreground';
import { locationPermission } from '../../device/location';
import { notificationPermission } from '../../device/push';
import { usePositionSharing } from './share-position';

/** All that the phone does for the agent whichever screen is open. */
export function useDuty(): void {
  const inForeground = useInForeground();
  // The agent may be coming back from the settings.
  useEffect(() => {
    if (inForeground) void Promise.all([locationPermission.check(), notificationPermission.check()]);
  }, [inForeground]);
  usePositionSharing();
}
