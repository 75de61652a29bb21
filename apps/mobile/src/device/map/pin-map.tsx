import type { Position } from '@roundbook/domain';
import clsx from 'clsx';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { frameAround } from './frame';
import { MapCanvas } from './map-canvas';
import type { MapCanvasProps, MapPin } from './types';
import { useApiQuery } from '@/api';

const WORLD = { south: -50, west: -130, north: 65, east: 150 };
const NO_ROUTES: Position[][] = [];
const SAME_PLACE_DEGREES = 0.0001;

interface PinMapProps extends Omit<MapCanvasProps, 'frame' | 'routes'> {
  routes?: readonly Position[][];
  /** The map frames its pins again when this changes. Without it, whenever their outline does. */
  frameKey?: string;
  /** Gives it its size. */
  className: string;
}

function isSamePlace(a: Position, b: Position): boolean {
  return Math.hypot(a.lat - b.lat, a.lng - b.lng) < SAME_PLACE_DEGREES;
}

/** Sets pins that share a position a few metres apart, so that zooming in shows each of them. */
function sideBySide(pins: readonly MapPin[]): MapPin[] {
  const counts = new Map<string, number>();
  return pins.map((pin) => {
    const { lat, lng } = pin.position;
    const before = counts.get(`${lat} ${lng}`) ?? 0;
    counts.set(`${lat} ${lng}`, before + 1);
    return before === 0 ? pin : { ...pin, position: { lat, lng: lng + before * SAME_PLACE_DEGREES } };
  });
}

export function PinMap({
  pins,
  routes = NO_ROUTES,
  frameKey,
  className,
  onPlace,
  ...props
}: PinMapProps): ReactNode {
  const positions = pins.map(({ position }) => position);
  const outline = positions.length > 0 ? frameAround([...positions, ...routes.flat()]) : undefined;
  const key = outline && (frameKey ?? JSON.stringify(outline));
  const roads = useApiQuery('getRoadMap', outline ? null : {}).data?.bounds;

  const spaced = useMemo(() => sideBySide(pins), [pins]);
  const [tapped, setTapped] = useState<Position>();
  const wanted = { key: key ?? roads, frame: outline ?? roads ?? WORLD };
  const [framed, setFramed] = useState(wanted);
  if (framed.key !== wanted.key) {
    // The map stays still under a pin that was just placed on it.
    const wasTapped = tapped && positions.some((position) => isSamePlace(position, tapped));
    setFramed(wasTapped ? { ...framed, key } : wanted);
  }

  function place(position: Position): void {
    setTapped(position);
    onPlace?.(position);
  }

  return (
    <View className={clsx('overflow-hidden bg-map-land', className)}>
      <MapCanvas {...props} pins={spaced} routes={routes} frame={framed.frame} onPlace={onPlace && place} />
    </View>
  );
}
