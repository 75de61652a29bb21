import type { Position } from '@roundbook/domain';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export { openSettings } from 'expo-linking';

export async function openMapsApp(place: { address: string; position: Position | null }): Promise<void> {
  const { address, position } = place;
  const destination = position ? `${position.lat},${position.lng}` : encodeURIComponent(address);
  if (Platform.OS === 'ios') await openURL(`https://maps.apple.com/?daddr=${destination}`);
  else if (Platform.OS === 'android') await openURL(`geo:0,0?q=${destination}`);
  // expo-linking would replace the app's own page.
  else
    window.open(`https://www.google.com/maps/dir/?api=1&destination=${destination}`, '_blank', 'noreferrer');
}

/** Takes a number as people write it, such as "+33 (0)1 23 45 67 89, ext. 4". */
export async function dial(phone: string): Promise<void> {
  const [number = ''] = phone.replace(/(\+\d+\s*)\(0\)/, '$1').match(/\+?\d([\d\s().-]|\/\d)*/) ?? [];
  await openURL(`tel:${number.replace(/[^+\d]/g, '')}`);
}
