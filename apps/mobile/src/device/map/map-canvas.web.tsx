import { lazy, Suspense, type ReactNode } from 'react';
import { MapBoundary } from './browser/map-boundary';
import type { MapCanvasProps } from './types';
import { Skeleton } from '@/components/kit';

const GOOGLE_KEY: string | undefined = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY;

const GoogleMap = lazy(async () => ({ default: (await import('./browser/google-map')).GoogleMap }));
const RoadMap = lazy(async () => ({ default: (await import('./browser/road-map')).RoadMap }));

export function MapCanvas(props: MapCanvasProps): ReactNode {
  return (
    <MapBoundary>
      <Suspense fallback={<Skeleton className="flex-1" />}>
        {GOOGLE_KEY ? <GoogleMap {...props} apiKey={GOOGLE_KEY} /> : <RoadMap {...props} />}
      </Suspense>
    </MapBoundary>
  );
}
