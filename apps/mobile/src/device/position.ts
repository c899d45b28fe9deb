import { distanceMetres, MINUTE, type Point } from '@field-agent/domain';
import { useEffect } from 'react';
import type { Fix } from './fix';
import { locationPermission, watchRoughly } from './location';
import { createReading, useReading } from './reading';

/** A smaller move would redraw and re-sort lists without changing what they say. */
const VISIBLE_MOVE_METRES = 25;

let lastFix: Fix | undefined;
const shown = createReading<Point | null>(null);

export function noteFix(fix: Fix): void {
  lastFix = fix;
  const before = shown.get();
  if (!before || distanceMetres(before, fix.point) >= VISIBLE_MOVE_METRES) shown.set(fix.point);
}

/** Answers at once, because a step never waits for a fix. */
export function recentPosition(): Point | null {
  if (locationPermission.get() !== 'granted') return null;
  return lastFix && Date.now() - lastFix.at < 10 * MINUTE ? lastFix.point : null;
}

/** For distances on screen. It never prompts, and sends nothing. Null without the permission, or before a fix. */
export function usePosition(): Point | null {
  const granted = useReading(locationPermission) === 'granted';
  const point = useReading(shown);
  useEffect(() => (granted ? watchRoughly(noteFix) : undefined), [granted]);
  return granted ? point : null;
}
