import { AdvancedMarker, APIProvider, Map, Polyline, useMap } from '@vis.gl/react-google-maps';
import { useEffect, type ReactNode } from 'react';
import { FRAME_PADDING } from '../frame';
import { PinFace } from '../pin-face';
import type { MapCanvasProps } from '../types';
import { colors } from '@/theme';

// Google draws custom markers only on a map that has an id, and offers this one to those who have made none.
const MAP_ID: string = process.env.EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID || 'DEMO_MAP_ID';

function Framing({ frame }: Pick<MapCanvasProps, 'frame'>): null {
  const map = useMap();
  useEffect(() => map?.fitBounds(frame, FRAME_PADDING), [map, frame]);
  return null;
}

export function GoogleMap({
  apiKey,
  label,
  frame,
  pins,
  routes,
  onPinPress,
  onPlace,
}: MapCanvasProps & { apiKey: string }): ReactNode {
  return (
    <section aria-label={label} className="absolute inset-0">
      <APIProvider apiKey={apiKey}>
        <Map
          mapId={MAP_ID}
          defaultBounds={{ ...frame, padding: FRAME_PADDING }}
          disableDefaultUI
          zoomControl
          clickableIcons={false}
          gestureHandling="greedy"
          onClick={({ detail }) => detail.latLng && onPlace?.(detail.latLng)}
        >
          <Framing frame={frame} />
          {routes.map((route, index) => (
            <Polyline key={index} path={route} strokeColor={colors.primary.DEFAULT} strokeWeight={4} />
          ))}
          {pins.map((pin) => (
            <AdvancedMarker
              key={pin.id}
              position={pin.position}
              title={pin.label}
              anchorLeft="-50%"
              anchorTop="-50%"
              onClick={onPinPress && (() => onPinPress(pin.id))}
            >
              <PinFace {...pin} />
            </AdvancedMarker>
          ))}
        </Map>
      </APIProvider>
    </section>
  );
}
