import 'maplibre-gl/dist/maplibre-gl.css';
import type { GeoJSONSource, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapCanvasProps } from '../types';
import { RoadMapPin } from './road-map-pin';
import { useDots } from './use-dots';
import { useRoadMap } from './use-road-map';
import { useApiQuery } from '@/api';
import { IconButton, Tag } from '@/components/kit';

// More than this would hide the map and slow it, so they are drawn as dots.
const MOST_PINS = 200;

export function RoadMap({ label, frame, pins, routes, onPinPress, onPlace }: MapCanvasProps): ReactNode {
  const { t } = useTranslation('board');
  const container = useRef<HTMLDivElement>(null);
  const map = useRoadMap(container, { label, frame });
  const hasNoRoads = useApiQuery('getRoadMap', {}).data?.bounds === null;
  const dots = pins.length > MOST_PINS ? pins : undefined;

  useEffect(() => {
    const coordinates = routes.map((route) => route.map(({ lat, lng }) => [lng, lat]));
    map?.getSource<GeoJSONSource>('routes')?.setData({ type: 'MultiLineString', coordinates });
  }, [map, routes]);

  useDots(map, dots);

  const onClick = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const [dot] = target.queryRenderedFeatures(point, { layers: ['dots'] });
    if (dot) onPinPress?.(dot.properties.id);
    else onPlace?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
  });
  useEffect(() => map?.on('click', (event) => onClick(event)).unsubscribe, [map]);

  return (
    <>
      <div ref={container} className={onPlace ? 'flex-1 [&_canvas]:cursor-crosshair' : 'flex-1'} />
      {map &&
        !dots &&
        pins.map((pin) => <RoadMapPin key={pin.id} map={map} pin={pin} onPress={onPinPress} />)}
      <View className="absolute right-3 top-3 rounded-card bg-card shadow-floating">
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => void map?.zoomIn()} />
        <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => void map?.zoomOut()} />
      </View>
      {hasNoRoads && (
        <View className="absolute left-3 right-16 top-3">
          <Tag tone="amber" icon="info-outline" label={t('map.noRoadData')} />
        </View>
      )}
      <a
        href="https://www.openstreetmap.org/copyright"
        target="_blank"
        rel="noreferrer"
        className="absolute bottom-0 right-0 rounded-tl-tag bg-card px-2 py-1 font-normal text-2xs text-ink-soft"
      >
        {t('map.credit')}
      </a>
    </>
  );
}
