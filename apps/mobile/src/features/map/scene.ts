import type { Stop } from '@field-agent/domain';
import type { Coordinates, Route } from './route-planner';

export type MapPin = { at: Coordinates; kind: Stop['kind']; number?: string };
export type Size = { width: number; height: number };

/** What a map shows. Sketch and street map share one camera, so nothing moves when the streets arrive. */
export type Scene = {
  pins: MapPin[];
  line: Route['geometry'] | undefined;
  centre: Coordinates;
  zoom: number;
  /** A round distance, and its length on screen. */
  square: { metres: number; side: number };
  toScreen(at: Coordinates): { x: number; y: number };
};

/** The world's width at zoom 0, in Mapbox and MapLibre alike. */
const WORLD = 512;
const CLOSEST_ZOOM = 15.5;
const MARGIN = 48;
const EQUATOR_METRES = 40_075_017;
const SMALLEST_SQUARE = 32;
const RADIANS = Math.PI / 180;

// Web Mercator, with the world as a unit square.
const toX = (lng: number): number => lng / 360;
const toY = (lat: number): number => -Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI);
const toLat = (y: number): number => Math.atan(Math.sinh(-y * 2 * Math.PI)) / RADIANS;

function fit(values: number[], room: number): { middle: number; scale: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, scale: Math.max(room - 2 * MARGIN, 1) / (most - least) };
}

function squareAt(lat: number, scale: number): Scene['square'] {
  const metresPerPoint = (EQUATOR_METRES * Math.cos(lat * RADIANS)) / scale;
  const least = SMALLEST_SQUARE * metresPerPoint;
  const decade = 10 ** Math.floor(Math.log10(least));
  const metres = decade * ([1, 2, 5].find((step) => step * decade >= least) ?? 10);
  return { metres, side: metres / metresPerPoint };
}

export function composeScene(pins: MapPin[], line: Scene['line'], { width, height }: Size): Scene {
  const all = [...pins.map((pin) => pin.at), ...(line?.coordinates ?? [])];
  const [xs, ys] = [all.map(([lng]) => toX(lng)), all.map(([, lat]) => toY(lat))];
  const [across, down] = [fit(xs, width), fit(ys, height)];
  const scale = Math.min(across.scale, down.scale, WORLD * 2 ** CLOSEST_ZOOM);
  return {
    pins,
    line,
    centre: [across.middle * 360, toLat(down.middle)],
    zoom: Math.log2(scale / WORLD),
    square: squareAt(toLat(down.middle), scale),
    toScreen: ([lng, lat]) => ({
      x: width / 2 + (toX(lng) - across.middle) * scale,
      y: height / 2 + (toY(lat) - down.middle) * scale,
    }),
  };
}

/** Stops at one place share a pin, such as "1+". The first stop comes last, to lie on top. */
export function pinsOf(stops: readonly Stop[], numbered: boolean): MapPin[] {
  const byPlace = new Map<string, MapPin>();
  stops.forEach(({ point, kind }, index) => {
    if (!point) return;
    const at: Coordinates = [point.lng, point.lat];
    const first = byPlace.get(at.join());
    if (!first) byPlace.set(at.join(), { at, kind, number: numbered ? String(index + 1) : undefined });
    else if (first.number && !first.number.endsWith('+')) first.number += '+';
  });
  return [...byPlace.values()].reverse();
}
