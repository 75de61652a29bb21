import type { Position } from '@roundbook/domain';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { PinFace } from './pin-face';
import type { MapCanvasProps, MapPin } from './types';
import { EmptyState } from '@/components/kit';
import { colors } from '@/theme';

const ROOM_AROUND = 1.25;
const PIN_SETTLES_MS = 500;

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ south, west, north, east }: MapCanvasProps['frame']): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: (north - south) * ROOM_AROUND,
    longitudeDelta: (east - west) * ROOM_AROUND,
  };
}

/** A marker is a picture of its view, retaken on every frame until it is told to stop. */
function PinMarker({ pin, onPress }: { pin: MapPin; onPress(): void }): ReactNode {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), PIN_SETTLES_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(pin.position)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={pin.label}
      tracksViewChanges={!isSettled}
      onPress={onPress}
    >
      <PinFace {...pin} />
    </Marker>
  );
}

function GoogleMap({ label, frame, pins, routes, onPinPress, onPlace }: MapCanvasProps): ReactNode {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(toRegion(frame));
  }, [frame, isReady]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialRegion={toRegion(frame)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {routes.map((route, index) => (
        <Polyline
          key={index}
          coordinates={route.map(toLatLng)}
          strokeColor={colors.primary.DEFAULT}
          strokeWidth={4}
        />
      ))}
      {pins.map((pin) => (
        <PinMarker
          key={[pin.id, pin.tone, pin.number, pin.flagged, pin.minor].join()}
          pin={pin}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}

/** Google's map ends the whole app when it was built without a key. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { t } = useTranslation('board');
  const hasKey: boolean = Constants.expoConfig?.extra?.hasMapKey[Platform.OS];
  return hasKey ? <GoogleMap {...props} /> : <EmptyState icon="map" title={t('map.unavailable')} />;
}
