import type { Position } from '@roundbook/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const TIMEOUT_MS = 5000;

const ONE_FIX = {
  accuracy: Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
  // Passed on to the browser, which expo-location otherwise lets answer with a position of any age.
  maximumAge: 0,
};

/** On Android every request pauses the app, and asks whoever allowed an approximate position for a precise one. */
async function ensurePermission(): Promise<boolean> {
  return (
    (await getForegroundPermissionsAsync()).granted || (await requestForegroundPermissionsAsync()).granted
  );
}

async function readPosition(): Promise<Position | null> {
  if (!(await ensurePermission())) return null;
  const { coords } = await getCurrentPositionAsync(ONE_FIX);
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Null when location is refused, switched off or slow: indoors, expo-location would wait for ever. */
export function currentPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TIMEOUT_MS);
    void readPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
