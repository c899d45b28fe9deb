import type { ExpressionSpecification, GeoJSONSource, GeoJSONSourceDiff, MapLibreMap, PointLike } from 'maplibre-gl';
import { MAP_COLORS, type MapPin } from './content.ts';

type PinList = 'pins' | 'movingPins';

/** More pins than this would hide each other. Until the map is at streets, fixed ones gather and moving ones shrink. */
const CROWD = 200;
const STREET_ZOOM = 13;

const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];
const IS_DOT: ExpressionSpecification = ['all', ['==', ['get', 'isInCrowd'], true], ['<', ['zoom'], STREET_ZOOM]];
const IS_PIN: ExpressionSpecification = ['!', ['any', IS_CLUSTER, IS_DOT]];

// A circle is drawn across the edge of its tile, so tiles need no buffer.
const SOURCE = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] as never[] },
  promoteId: 'id',
  buffer: 0,
  maxzoom: 14,
} as const;
const LETTERING = { 'text-font': ['Noto Sans Bold'], 'text-size': 11, 'text-padding': 0 };

export function addPinLayers(map: MapLibreMap): void {
  map.addSource('pins', {
    ...SOURCE,
    clusterRadius: 30,
    clusterMaxZoom: STREET_ZOOM - 1,
    clusterProperties: { order: ['max', ['get', 'order']] },
  });
  map.addSource('movingPins', SOURCE);
  map.addLayer({
    id: 'dots',
    source: 'movingPins',
    type: 'circle',
    filter: IS_DOT,
    paint: { 'circle-color': ['get', 'color'], 'circle-radius': 2.5, 'circle-opacity': 0.7 },
  });
  addClusters(map);
  addPins(map, 'pins');
  addPins(map, 'movingPins');
}

function addClusters(map: MapLibreMap): void {
  const clusters = { source: 'pins', filter: IS_CLUSTER };
  map.addLayer({
    ...clusters,
    id: 'clusters',
    type: 'circle',
    paint: {
      'circle-color': '#FFFFFF',
      'circle-radius': ['step', ['get', 'point_count'], 10, 10, 12, 100, 15],
      'circle-stroke-color': ['case', ['>', ['get', 'order'], 0], MAP_COLORS.yellow, MAP_COLORS.gray],
      'circle-stroke-width': 3,
    },
  });
  map.addLayer({
    ...clusters,
    id: 'clusterSizes',
    type: 'symbol',
    layout: { ...LETTERING, 'text-field': ['get', 'point_count_abbreviated'], 'text-allow-overlap': true },
    paint: { 'text-color': MAP_COLORS.ink },
  });
}

function addPins(map: MapLibreMap, id: PinList): void {
  map.addLayer({
    id,
    source: id,
    type: 'circle',
    filter: IS_PIN,
    layout: { 'circle-sort-key': ['get', 'order'] },
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': ['case', ['==', ['get', 'text'], ''], 6, 12],
      'circle-stroke-color': ['get', 'lettering'],
      'circle-stroke-width': 2,
    },
  });
  // A source draws nothing until its lettering's font has come, so the lettering has one to itself.
  map.addSource(`${id}Text`, SOURCE);
  map.addLayer({
    id: `${id}Text`,
    source: `${id}Text`,
    type: 'symbol',
    filter: IS_PIN,
    layout: { ...LETTERING, 'text-field': ['get', 'text'], 'symbol-sort-key': ['-', ['get', 'order']] },
    paint: { 'text-color': ['get', 'lettering'] },
  });
}

export function drawPins(map: MapLibreMap, list: PinList, pins: MapPin[] = []): void {
  const [source, lettering] = [list, `${list}Text`].map((id) => map.getSource<GeoJSONSource>(id));
  if (!source || !lettering) return;
  const isCrowd = pins.length > CROWD;
  const cluster = isCrowd && list === 'pins';
  if (source.getClusterOptions().cluster !== cluster) void source.setClusterOptions({ cluster });
  const shrinks = isCrowd && !cluster;
  sendChanges(source, pins, shrinks);
  sendChanges(
    lettering,
    pins.filter(({ text }) => text),
    shrinks,
  );
}

const sent = new WeakMap<GeoJSONSource, { pins: Map<string, MapPin>; shrinks: boolean }>();

/** Sending thousands of pins to the map's worker stalls the page, and most updates change few of them or none. */
function sendChanges(source: GeoJSONSource, pins: MapPin[], shrinks: boolean): void {
  const before = sent.get(source);
  const now = new Map<string, MapPin>();
  for (const pin of pins) now.set(pin.id, pin);
  sent.set(source, { pins: now, shrinks });
  const remove = [...(before?.pins.keys() ?? [])].filter((id) => !now.has(id));
  const changed = before?.shrinks === shrinks ? pins.filter((pin) => !looksSame(pin, before.pins.get(pin.id))) : pins;
  if (remove.length + changed.length > 0)
    void source.updateData({ remove, add: changed.map((pin) => toFeature(pin, shrinks)) });
}

function looksSame(a: MapPin, b: MapPin | undefined): boolean {
  return (
    a.lat === b?.lat &&
    a.lng === b.lng &&
    a.color === b.color &&
    a.text === b.text &&
    a.title === b.title &&
    a.standsOut === b.standsOut
  );
}

function toFeature(pin: MapPin, shrinks: boolean): NonNullable<GeoJSONSourceDiff['add']>[number] {
  const { id, lat, lng, color = MAP_COLORS.green, text = '', title = '', standsOut } = pin;
  const lettering = color === MAP_COLORS.yellow ? MAP_COLORS.ink : '#FFFFFF';
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { id, color, text, title, lettering, order: standsOut ? 1 : 0, isInCrowd: shrinks && !standsOut },
  };
}

/** The topmost pin or cluster under the pointer. */
export function markAt(map: MapLibreMap, point: PointLike): Partial<MapPin & { cluster: true }> | undefined {
  const layers = ['dots', 'clusters', 'pins', 'movingPins'].filter((id) => map.getLayer(id));
  return map.queryRenderedFeatures(point, { layers })[0]?.properties;
}
