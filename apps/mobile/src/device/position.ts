import type { Position } from '@roundbook/domain';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

const PATIENCE_MS = 5000;

const ONE_FIX = {
  accuracy: Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
  // Passed on to the browser, which expo-location otherwise lets answer with a position of any age.
  maximumAge: 0,
};

async function locate(): Promise<Position | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync(ONE_FIX);
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Null when location is refused, switched off or slow: indoors, expo-location would wait for ever. */
export function currentPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PATIENCE_MS);
    void locate()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
