import type { GeoJSONSource, Map as RoadMap } from 'maplibre-gl';
import { useEffect, useRef } from 'react';
import type { MapPin } from '../types';
import { colors } from '@/theme';

function looksTheSame(pin: MapPin, drawn: MapPin | undefined): boolean {
  return (
    pin.tone === drawn?.tone &&
    pin.flagged === drawn.flagged &&
    pin.position.lat === drawn.position.lat &&
    pin.position.lng === drawn.position.lng
  );
}

/** Hands the map only the dots that changed: one status must not redraw thousands. */
export function useDots(map: RoadMap | undefined, pins: readonly MapPin[] | undefined): void {
  const last = useRef<{ map: RoadMap; pins: Map<string, MapPin> }>(undefined);

  useEffect(() => {
    if (!map) return;
    const drawn = last.current?.map === map ? last.current.pins : new Map<string, MapPin>();
    const wanted = new Map(pins?.map((pin) => [pin.id, pin]));
    last.current = { map, pins: wanted };

    const remove = [...drawn.keys()].filter((id) => !wanted.has(id));
    const changed = pins?.filter((pin) => !looksTheSame(pin, drawn.get(pin.id))) ?? [];
    if (remove.length + changed.length === 0) return;
    void map.getSource<GeoJSONSource>('dots')?.updateData({
      remove,
      add: changed.map(({ id, position, tone, flagged }) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [position.lng, position.lat] },
        properties: { id, color: colors[tone].DEFAULT, ring: flagged ? colors.danger.edge : colors.white },
      })),
    });
  }, [map, pins]);
}
