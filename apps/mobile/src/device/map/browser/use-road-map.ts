import { addProtocol, Map } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { FRAME_PADDING } from '../frame';
import type { MapCanvasProps } from '../types';
import { roadStyle, TILE_PROTOCOL } from './road-style';
import { useApi } from '@/api';
import { useIsOnline } from '@/hooks';

function cornersOf({ west, south, east, north }: MapCanvasProps['frame']): [number, number, number, number] {
  return [west, south, east, north];
}

/** A map of our own road tiles in the container, once it is ready to be drawn on. */
export function useRoadMap(
  container: RefObject<HTMLDivElement | null>,
  { label, frame }: Pick<MapCanvasProps, 'label' | 'frame'>,
): Map | undefined {
  const api = useApi();
  const isOnline = useIsOnline();
  const [map, setMap] = useState<Map>();

  const create = useEffectEvent(
    (element: HTMLDivElement) =>
      new Map({
        container: element,
        style: roadStyle,
        bounds: cornersOf(frame),
        fitBoundsOptions: { padding: FRAME_PADDING },
        maxZoom: 18,
        maxPitch: 0,
        fadeDuration: 0,
        dragRotate: false,
        attributionControl: false,
        locale: { 'Map.Title': label },
      }),
  );

  useEffect(() => {
    if (!container.current) return;
    addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => {
      const [z, x, y] = url.split('/').slice(-3).map(Number);
      const { bytes } = await api.getRoadTile({ params: { z, x, y } }, { signal }).catch((error: Error) => {
        // The failure is copied to the map's worker, which only a plain error survives.
        throw new Error(error.message);
      });
      return { data: bytes.slice().buffer };
    });
    const created = create(container.current);
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // A tile that fails leaves a gap until we are back online, and the app already says that it is offline.
    created.on('error', (event) => 'tile' in event || console.error(event.error));
    void created.once('style.load', () => setMap(created));
    return () => created.remove();
  }, [api, container]);

  useEffect(() => {
    // A screen under another has no size to fit anything in.
    if (map?.getContainer().offsetWidth)
      map.fitBounds(cornersOf(frame), { padding: FRAME_PADDING, duration: 400 });
  }, [map, frame]);

  useEffect(() => {
    if (map && !isOnline) return () => void (map.getContainer().isConnected && map.refreshTiles('roads'));
  }, [map, isOnline]);

  return map;
}
