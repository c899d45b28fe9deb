import { MINUTE, type Point } from '@field-agent/domain';
import * as Location from 'expo-location';

let lastFix: { point: Point; at: number } | undefined;

/** Answers at once, because a step never waits for a fix. */
export function recentPosition(): Point | null {
  return lastFix && Date.now() - lastFix.at < 10 * MINUTE ? lastFix.point : null;
}

/** Asks for the permission if need be. Without it, nothing is reported. */
export async function watchPosition(onMove: (point: Point) => void): Promise<{ remove(): void } | undefined> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return undefined;
  return Location.watchPositionAsync({ accuracy: Location.Accuracy.High, distanceInterval: 100 }, ({ coords }) => {
    lastFix = { point: { lat: coords.latitude, lng: coords.longitude }, at: Date.now() };
    onMove(lastFix.point);
  });
}
