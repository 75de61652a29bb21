import { Marker, type Map } from 'maplibre-gl';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { PinFace } from '../pin-face';
import type { MapPin } from '../types';

export function RoadMapPin({
  map,
  pin,
  onPress,
}: {
  map: Map;
  pin: MapPin;
  onPress?(id: string): void;
}): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = pin.position;

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    // The library makes every marker a button named "Map marker". Ours name themselves.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, element, lat, lng]);

  const face = <PinFace {...pin} />;
  return createPortal(
    onPress ? (
      <button
        type="button"
        aria-label={pin.label}
        title={pin.label}
        className="block rounded-full transition-transform hover:scale-110"
        onClick={() => onPress(pin.id)}
      >
        {face}
      </button>
    ) : (
      <div role="img" aria-label={pin.label}>
        {face}
      </div>
    ),
    element,
  );
}
