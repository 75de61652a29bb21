import * as Location from 'expo-location';
import { currentPosition } from '../position';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function givenPhone({ granted = true, fix }) {
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted });
  Location.getCurrentPositionAsync.mockReset().mockImplementation(fix);
}

it('reads one fix, without Android’s dialog about accuracy', async () => {
  givenPhone({ fix: async () => ({ coords: { latitude: 48.85, longitude: 2.35 } }) });
  expect(await currentPosition()).toEqual({ lat: 48.85, lng: 2.35 });
  expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([[{ mayShowUserSettingsDialog: false }]]);
});

it('does not request a permission that is already granted', async () => {
  givenPhone({ fix: async () => ({ coords: { latitude: 48.85, longitude: 2.35 } }) });
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  expect(await currentPosition()).toEqual({ lat: 48.85, lng: 2.35 });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('takes no fix when location is refused', async () => {
  givenPhone({ granted: false });
  expect(await currentPosition()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('gives nothing when location is switched off', async () => {
  givenPhone({ fix: () => Promise.reject(new Error('Location services are disabled')) });
  expect(await currentPosition()).toBeNull();
});

it('gives up after five seconds indoors', async () => {
  jest.useFakeTimers();
  givenPhone({ fix: () => new Promise(() => {}) });
  const position = currentPosition();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await position).toBeNull();
});
