import type { Point } from '@field-agent/domain';
import { type GeoJSONSource, LngLatBounds, type MapLibreMap } from 'maplibre-gl';
import { MAP_COLORS, type MapLine } from './content.ts';
import { addPinLayers } from './pins.ts';

/** The street map's credit, always in view along the edge. */
export const CREDIT = { compact: false };

/** Our own layers, on top of whatever style has just loaded. */
export function addLayers(map: MapLibreMap): void {
  map.addSource('lines', { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
  map.addLayer({ id: 'veil', type: 'background', paint: { 'background-opacity': 0 } });
  // On dimmed streets, a line's own colour would be lost.
  map.addLayer({ id: 'keylines', source: 'lines', type: 'line', paint: { 'line-color': '#FFFFFF', 'line-width': 6 } });
  map.addLayer({
    id: 'lines',
    source: 'lines',
    type: 'line',
    paint: { 'line-color': ['get', 'color'], 'line-width': 3, 'line-dasharray': [2.5, 1.5] },
  });
  addPinLayers(map);
}

/** Quietens the streets under the pins, and dims a light style in dark mode. */
export function veilStreets(map: MapLibreMap, isDark: boolean): void {
  map.setPaintProperty('veil', 'background-color', isDark ? '#0D1210' : '#F1F3F0');
  map.setPaintProperty('veil', 'background-opacity', isDark ? 0.45 : 0.25);
}

export function drawLines(map: MapLibreMap, lines: MapLine[] = []): void {
  void map.getSource<GeoJSONSource>('lines')?.setData({
    type: 'FeatureCollection',
    features: lines.map(({ points, color = MAP_COLORS.green }) => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
      properties: { color },
    })),
  });
}

export function framePoints(map: MapLibreMap, points: Point[]): void {
  const bounds = points.reduce((all, { lat, lng }) => all.extend([lng, lat]), new LngLatBounds());
  map.fitBounds(bounds, { padding: 48, maxZoom: 15, animate: false });
}
