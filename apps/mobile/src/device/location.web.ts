import { SECOND } from '@field-agent/domain';
import { type Fix, FIX_EVERY } from './fix';
import type * as Native from './location';
import { createPermission, type PermissionState } from './permission';

// Safari goes on saying `prompt` after the agent has answered.
let answered: PermissionState = 'undetermined';

export const locationPermission: typeof Native.locationPermission = createPermission({
  async check() {
    if (!isSecureContext) return 'unavailable';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? answered : state;
  },
  async ask() {
    answered = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { maximumAge: Infinity, timeout: SECOND },
      ),
    );
    return answered;
  },
});

function toFix({ coords }: GeolocationPosition): Fix {
  return { point: { lat: coords.latitude, lng: coords.longitude }, at: Date.now() };
}

function watch(onFix: (fix: Fix) => void, options: PositionOptions): () => void {
  const id = navigator.geolocation.watchPosition(
    (position) => onFix(toFix(position)),
    () => void locationPermission.check(),
    options,
  );
  return () => navigator.geolocation.clearWatch(id);
}

export const watchRoughly: typeof Native.watchRoughly = (onFix) => watch(onFix, { maximumAge: FIX_EVERY });

let report = (_fix: Fix): void => {};
let stop = (): void => {};

export const onTrackedFix: typeof Native.onTrackedFix = (listener) => {
  report = (fix) => void listener(fix);
};

/** A browser gives positions only while the page is on screen. */
export const startTracking: typeof Native.startTracking = async () => {
  stop();
  const options = { enableHighAccuracy: true, maximumAge: FIX_EVERY };
  let last: Fix | undefined;
  const stopWatching = watch((fix) => report((last = fix)), options);
  // A watch is silent for as long as the phone stands still.
  const repeating = setInterval(() => last && !document.hidden && report({ ...last, at: Date.now() }), FIX_EVERY);
  stop = () => {
    stopWatching();
    clearInterval(repeating);
  };
};

export const stopTracking: typeof Native.stopTracking = async () => stop();
