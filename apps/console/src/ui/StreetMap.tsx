import { Box, type BoxProps } from '@mantine/core';
import { lazy, type ReactNode, Suspense } from 'react';
import type { MapContent } from './map/content.ts';
import classes from './ui.module.css';

export { MAP_COLORS, type MapLine, type MapPin } from './map/content.ts';

// MapLibre is larger than the rest of the console, so no page waits for it.
const MapCanvas = lazy(async () => ({ default: (await import('./map/MapCanvas.tsx')).MapCanvas }));

export function StreetMap({ h = 320, ...content }: MapContent & Pick<BoxProps, 'h'>): ReactNode {
  return (
    <Box className={classes.map} h={h}>
      <Suspense>
        <MapCanvas {...content} />
      </Suspense>
    </Box>
  );
}
