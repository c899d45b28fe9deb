import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { i18n } from '../i18n';
import { type Fix, FIX_EVERY } from './fix';
import { createPermission, type Permission, type PermissionState, stateOf } from './permission';

const TRACKING_TASK = 'duty-position';

async function withServices(response: Location.LocationPermissionResponse): Promise<PermissionState> {
  // A position that is kilometres off would mislead dispatch and the customer.
  if (response.granted && (response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced'))
    return 'denied';
  return response.granted && !(await Location.hasServicesEnabledAsync()) ? 'unavailable' : stateOf(response);
}

export const locationPermission: Permission = createPermission({
  check: () => Location.getForegroundPermissionsAsync().then(withServices),
  ask: () => Location.requestForegroundPermissionsAsync().then(withServices),
});

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return { point: { lat: coords.latitude, lng: coords.longitude }, at: timestamp };
}

/** Rough and cheap, for distances on screen. Returns the way to stop. */
export function watchRoughly(onFix: (fix: Fix) => void): () => void {
  const options = { accuracy: Location.Accuracy.Balanced, distanceInterval: 50, mayShowUserSettingsDialog: false };
  const watching = Location.watchPositionAsync(options, (location) => onFix(toFix(location))).catch(console.warn);
  return () => void watching.then((watch) => watch?.remove());
}

/** Call it as the bundle loads: when the system wakes the app for a fix, no component mounts. */
export function onTrackedFix(listener: (fix: Fix) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TRACKING_TASK, async ({ data }) => {
    const newest = data?.locations?.at(-1);
    if (newest) await listener(toFix(newest));
  });
}

/** Goes on with the screen off. Android only lets it start while the app is on screen. */
export function startTracking(): Promise<void> {
  return Location.startLocationUpdatesAsync(TRACKING_TASK, {
    accuracy: Location.Accuracy.High,
    // With a distance filter a standing phone would get no fixes, and its timers sleep.
    distanceInterval: 0,
    timeInterval: FIX_EVERY,
    // iOS ignores `timeInterval`. A little shorter, or Android would hold back every fix that comes early.
    deferredUpdatesInterval: FIX_EVERY * 0.75,
    mayShowUserSettingsDialog: false,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('You are on duty'),
      notificationBody: i18n.t('Dispatch can see your position'),
    },
  });
}

export async function stopTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK))
    await Location.stopLocationUpdatesAsync(TRACKING_TASK);
}
