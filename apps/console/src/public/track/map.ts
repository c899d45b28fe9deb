import 'maplibre-gl/dist/maplibre-gl.css';
import '../../ui/map/credit.css';
import type { Tracking } from '@field-agent/contract';
import { MapLibreMap, Marker, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { MAP_COLORS, type MapPin } from '../../ui/map/content.ts';
import { addLayers, CREDIT, framePoints, veilStreets } from '../../ui/map/layers.ts';
import { drawPins } from '../../ui/map/pins.ts';
import { TEXTS } from './texts.ts';

type Ride = NonNullable<Tracking['ride']>;

export type RideMap = { show(ride: Ride): void };

setWorkerUrl(workerUrl);

export function openMap(container: HTMLElement, styleUrl: string): RideMap {
  // Starting with no streets shows the pins at once, and also when the street map never comes.
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    cooperativeGestures: true,
    attributionControl: CREDIT,
  });
  // Keeps the pins clear of the map's credits.
  map.setPadding({ bottom: 16 });
  const door = new Marker({ color: MAP_COLORS.green });
  let pins: MapPin[] = [];
  let followsRide = true;

  map.on('style.load', () => {
    addLayers(map);
    veilStreets(map, matchMedia('(prefers-color-scheme: dark)').matches);
    drawPins(map, 'pins', pins);
  });
  map.on('movestart', ({ originalEvent }) => (followsRide &&= !originalEvent));
  fetch(styleUrl)
    .then(
      async (response) => response.ok && map.setStyle((await response.json()) as StyleSpecification, { diff: false }),
    )
    .catch(() => {});

  return {
    show({ firstName, position, destination }) {
      const [initial] = firstName;
      pins = position ? [{ ...position, id: 'agent', text: initial, color: MAP_COLORS.yellow }] : [];
      if (destination) door.setLngLat(destination).addTo(map);
      else door.remove();
      map.getCanvas().setAttribute('aria-label', TEXTS.map(firstName));
      drawPins(map, 'pins', pins);
      if (followsRide) framePoints(map.resize(), destination ? [...pins, destination] : pins);
    },
  };
}
