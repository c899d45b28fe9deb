import type * as MapLibre from 'maplibre-gl';
import { use, useEffect, useRef, useState } from 'react';
import { publicUrl } from '../../device/public-url';
import { useView } from '../../phone/context';
import { IsDark } from '../../ui/theme';
import type * as Native from './Streets';

/** The text is the map's credit, which stands on white in the dark too. */
const FRAME = { position: 'absolute', inset: 0, zIndex: 0, font: '10px/1.2 sans-serif', color: '#000000' } as const;
const DIMMER = { position: 'absolute', inset: 0, background: '#0D121059', pointerEvents: 'none' } as const;

function loadMapLibre(): Promise<typeof MapLibre> {
  return import(/* @metro-ignore */ publicUrl('maplibre/maplibre-gl.mjs'));
}

export const Streets: typeof Native.Streets = ({ centre: [lng, lat], zoom }) => {
  const style = useView((view) => view.business()?.mapStyleUrl);
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre.Map>();

  useEffect(() => {
    const container = element.current;
    if (!style || !container) return undefined;
    const leaving = new AbortController();
    // The style comes first: with no map to be had, a megabyte of script is not worth running.
    fetch(style, { signal: leaving.signal })
      .then(loadMapLibre)
      .then(({ Map }) => {
        if (leaving.signal.aborted) return;
        const created = new Map({ container, style, interactive: false, attributionControl: { compact: false } });
        leaving.signal.addEventListener('abort', () => created.remove());
        setMap(created);
      })
      // Offline, or with no WebGL, the sketch stands alone.
      .catch(() => {});
    return () => leaving.abort();
  }, [style]);

  useEffect(() => void map?.jumpTo({ center: [lng, lat], zoom }), [map, lng, lat, zoom]);

  return (
    <>
      {map && <link rel="stylesheet" href={publicUrl('maplibre/maplibre-gl.css')} />}
      <div ref={element} style={FRAME} />
      {map && use(IsDark) && <div style={DIMMER} />}
    </>
  );
};
