import type { Point } from '@field-agent/domain';
import { type GeoJSONSource, LngLatBounds, type MapLibreMap, type PointLike } from 'maplibre-gl';
import { MAP_COLORS, type MapLine, type MapPin } from './content.ts';

const PIN_LAYERS = ['pins', 'movingPins'] as const;

/** Our own layers, on top of whatever style has just loaded. */
export function addLayers(map: MapLibreMap): void {
  for (const id of ['lines', ...PIN_LAYERS.flatMap((layer) => [layer, `${layer}Text`])]) {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
  }
  map.addLayer({ id: 'veil', type: 'background', paint: { 'background-opacity': 0 } });
  map.addLayer({
    id: 'lines',
    source: 'lines',
    type: 'line',
    paint: { 'line-color': ['get', 'color'], 'line-width': 3, 'line-dasharray': [2.5, 1.5] },
  });
  for (const id of PIN_LAYERS) {
    map.addLayer({
      id,
      source: id,
      type: 'circle',
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': ['case', ['==', ['get', 'text'], ''], 6, 12],
        'circle-stroke-color': ['get', 'lettering'],
        'circle-stroke-width': 2,
      },
    });
    map.addLayer({
      id: `${id}Text`,
      // A source draws nothing until its lettering's font has come, so the pins have one to themselves.
      source: `${id}Text`,
      type: 'symbol',
      layout: { 'text-field': ['get', 'text'], 'text-font': ['Noto Sans Bold'], 'text-size': 11, 'text-padding': 0 },
      paint: { 'text-color': ['get', 'lettering'] },
    });
  }
}

/** Quietens the streets under the pins, and dims a light style in dark mode. */
export function veilStreets(map: MapLibreMap, isDark: boolean): void {
  map.setPaintProperty('veil', 'background-color', isDark ? '#0D1210' : '#F1F3F0');
  map.setPaintProperty('veil', 'background-opacity', isDark ? 0.6 : 0.25);
}

export function drawPins(map: MapLibreMap, layer: (typeof PIN_LAYERS)[number], pins: MapPin[] = []): void {
  setPins(map, layer, pins);
  setPins(
    map,
    `${layer}Text`,
    pins.filter((pin) => pin.text),
  );
}

function setPins(map: MapLibreMap, source: string, pins: MapPin[]): void {
  void map.getSource<GeoJSONSource>(source)?.setData({
    type: 'FeatureCollection',
    features: pins.map(({ id, lat, lng, color = MAP_COLORS.green, text = '', title = '' }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { id, color, text, title, lettering: color === MAP_COLORS.yellow ? MAP_COLORS.ink : '#FFFFFF' },
    })),
  });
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

export function pinAt(map: MapLibreMap, point: PointLike): Pick<MapPin, 'id' | 'title'> | undefined {
  const layers = PIN_LAYERS.filter((id) => map.getLayer(id));
  return map.queryRenderedFeatures(point, { layers })[0]?.properties as MapPin | undefined;
}

export function framePoints(map: MapLibreMap, points: Point[]): void {
  const bounds = points.reduce((all, { lat, lng }) => all.extend([lng, lat]), new LngLatBounds());
  map.fitBounds(bounds, { padding: 48, maxZoom: 15, animate: false });
}
