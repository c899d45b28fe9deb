import 'maplibre-gl/dist/maplibre-gl.css';
import './credit.css';
import { Text, useComputedColorScheme } from '@mantine/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Crosshair } from 'lucide-react';
import {
  type LngLat,
  MapLibreMap,
  type MapMouseEvent,
  NavigationControl,
  Popup,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type KeyboardEvent, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useApi } from '../../api/queries.ts';
import type { MapContent } from './content.ts';
import { addLayers, CREDIT, drawLines, framePoints, veilStreets } from './layers.ts';
import { drawPins, markAt } from './pins.ts';
import classes from '../ui.module.css';

setWorkerUrl(workerUrl);

/** The map starts on this, so pins show at once and also when the street map never comes. */
const NO_STREETS: StyleSpecification = { version: 8, sources: {}, layers: [] };

const canDraw = document.createElement('canvas').getContext('webgl2') !== null;

export function MapCanvas(content: MapContent): ReactNode {
  const { label, pins, movingPins, lines, frameKey, frame, onPinClick, onMapClick } = content;
  const container = useRef<HTMLDivElement>(null);
  // A new object for each style that loads, because a style starts without our data.
  const [styled, setStyled] = useState<{ map: MapLibreMap }>();
  const map = styled?.map;
  const streets = useStreetStyle();
  const isDark = useComputedColorScheme() === 'dark';

  function pick(place: LngLat): void {
    const { lat, lng } = place.wrap();
    onMapClick?.({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });
  }
  function pickCentre({ key, target }: KeyboardEvent): void {
    if (key === 'Enter' && map && target === map.getCanvas()) pick(map.getCenter());
  }
  const onClick = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const mark = markAt(target, point);
    if (mark?.cluster) target.easeTo({ center: lngLat, zoom: target.getZoom() + 2 });
    else if (mark?.id && onPinClick) onPinClick(mark.id);
    else pick(lngLat);
  });
  const onHover = useEffectEvent(({ target, point, lngLat }: MapMouseEvent, tip: Popup) => {
    const mark = markAt(target, point);
    target.getCanvas().style.cursor = mark?.cluster || (mark && onPinClick) ? 'pointer' : onMapClick ? 'crosshair' : '';
    if (mark?.title) tip.setLngLat(lngLat).setText(mark.title).addTo(target);
    else tip.remove();
  });

  useEffect(() => {
    if (!container.current || !canDraw) return undefined;
    const created = new MapLibreMap({
      container: container.current,
      style: NO_STREETS,
      attributionControl: CREDIT,
      dragRotate: false,
      fadeDuration: 0,
    });
    const tip = new Popup({ closeButton: false, focusAfterOpen: false, offset: 14 });
    created.addControl(new NavigationControl({ showCompass: false }));
    created.on('style.load', () => {
      addLayers(created);
      setStyled({ map: created });
    });
    created.on('click', (event) => onClick(event));
    created.on('mousemove', (event) => onHover(event, tip));
    created.on('mouseout', () => tip.remove());
    return () => created.remove();
  }, []);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(() => styled && veilStreets(styled.map, isDark), [styled, isDark]);
  useEffect(() => styled && drawPins(styled.map, 'pins', pins), [styled, pins]);
  useEffect(() => styled && drawPins(styled.map, 'movingPins', movingPins), [styled, movingPins]);
  useEffect(() => styled && drawLines(styled.map, lines), [styled, lines]);
  useEffect(() => {
    if (streets.data) map?.setStyle(streets.data, { diff: false });
  }, [map, streets.data]);

  const hasPoints = (frame?.length ?? pins.length + (movingPins?.length ?? 0)) > 0;
  const showPoints = useEffectEvent((on: MapLibreMap) => framePoints(on, frame ?? [...pins, ...(movingPins ?? [])]));
  useEffect(() => {
    if (map && hasPoints) showPoints(map);
  }, [map, hasPoints, frameKey]);

  return (
    <>
      <div ref={container} onKeyDown={pickCentre} />
      {onMapClick && (
        <div className={classes.sights}>
          <Text size="xs">Arrows move, + and − zoom, Enter drops the pin</Text>
          <Crosshair size={28} />
        </div>
      )}
      {(streets.isError || !canDraw) && (
        <Text pos="absolute" bottom={0} left={0} px={10} py={4} bg="var(--ground)" size="xs" c="dimmed">
          {canDraw ? 'The street map cannot be loaded. Pins still show.' : 'A map needs a browser with WebGL.'}
        </Text>
      )}
    </>
  );
}

function useStreetStyle(): UseQueryResult<StyleSpecification> {
  const url = useApi('GET /business', {}, []).data?.mapStyleUrl;
  return useQuery({ queryKey: ['map style', url], queryFn: url ? () => fetchStyle(url) : skipToken });
}

async function fetchStyle(url: string): Promise<StyleSpecification> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The map's style answered ${response.status}`);
  return (await response.json()) as StyleSpecification;
}
