import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { dial, openMapsApp } from '../other-apps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const MAPS = Platform.select({ ios: 'https://maps.apple.com/?daddr=', android: 'geo:0,0?q=' });

it('sends the maps app to the site’s position', async () => {
  await openMapsApp({ address: '4 Mill Lane', position: { lat: 48.85, lng: -2.35 } });
  expect(openURL).toHaveBeenLastCalledWith(`${MAPS}48.85,-2.35`);
});

it('sends it to the address of a site that has no position', async () => {
  await openMapsApp({ address: 'Unit #4, B&Q', position: null });
  expect(openURL).toHaveBeenLastCalledWith(`${MAPS}Unit%20%234%2C%20B%26Q`);
});

it.each([
  ['01.23.45.67.89', '0123456789'],
  ['+33 (0)1 23 45 67 89, ext. 4', '+33123456789'],
  ['(0921) 55-01', '09215501'],
  ['0921/5501', '09215501'],
  ['06 12 34 56 78 / 01 23 45 67 89', '0612345678'],
])('dials %s as %s', async (written, dialled) => {
  await dial(written);
  expect(openURL).toHaveBeenLastCalledWith(`tel:${dialled}`);
});
