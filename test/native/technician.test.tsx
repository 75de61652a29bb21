import { App } from '@/app-root';
import { endSession, startSession, useSession } from '@/stores/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { FakeApi } from '../fake-api/fake-api';
import { imagePicker, SHOT } from './camera';

jest.mock('expo-image-picker', () => jest.requireActual('./camera').imagePicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('./camera').imageManipulator);
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// Indoors: allowed, but no fix ever comes.
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: () => new Promise(() => {}),
}));
jest.mock('@/device/kept-files', () => ({
  keptFiles: new (jest.requireActual('../support/memory-device').MemoryDevice)().files,
}));
jest.mock('@/navigation/routes', () => ({
  ROUTES: Object.fromEntries(
    Object.entries(jest.requireActual('@/navigation/routes/technician').technicianRoutes).map(
      ([name, route]) => [
        name,
        { ...route, load: async () => jest.requireActual('@/modes/technician/screens')[`${name}Screen`] },
      ],
    ),
  ),
}));

const FIELDS = [
  { key: 'serial', label: 'Serial', type: 'text' },
  { key: 'plate', label: 'Plate', type: 'photo' },
  { key: 'client', label: 'Client', type: 'signature' },
].map((field) => ({ ...field, required: true, options: [] }));

let fake, tom, visit;

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(...names) {
  for (const name of names) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
    await wait(1100);
  }
}

async function launch() {
  render(<App server={fake.serverWith(() => useSession.getState().session?.token)} />);
  await wait(500);
  await wait(500);
}

/** Kills the app as the camera opens, and launches it offline. Only Android then returns the photo. */
async function restartDuringCapture(cameraLabel) {
  imagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await act(async () => fireEvent.press(screen.getByLabelText(cameraLabel)));
  const storedAsCameraOpened = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  await screen.unmountAsync();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedAsCameraOpened);
  fake.offline = true;
  imagePicker.getPendingResultAsync.mockResolvedValueOnce(Platform.select({ android: SHOT, ios: null }));
  await launch();
}

beforeEach(async () => {
  jest.useFakeTimers();
  fake = new FakeApi();
  tom = fake.addUser();
  fake.addTemplate({ fields: FIELDS });
  visit = fake.addJob(tom, { siteLabel: 'Bakery' });
  await startSession({ token: fake.openSession(tom), user: tom, company: fake.company });
  await launch();
  await press(/Bakery/);
});
afterEach(() => act(() => endSession('signedOut')));

it('takes a visit from Start travel to a signed report with a shrunk photo', async () => {
  await press('Start travel', 'Arrived', 'Start work', 'Finish', 'Complete the report');
  fireEvent.changeText(screen.getByLabelText('Serial'), 'SN-204');
  fireEvent.changeText(screen.getByLabelText('Client, Signer’s name'), 'Claire Martin');
  await press('Plate, Camera', 'Client, Tap to sign');
  const pad = screen.getByLabelText('Signature pad');
  fireEvent(pad, 'responderGrant', { nativeEvent: { pageX: 12, pageY: 300, locationX: 0, locationY: 0 } });
  fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 2000, pageY: 300 } });
  fireEvent(pad, 'responderRelease');
  await press('Done', 'Submit');

  expect(screen.getByText('Report and 1 of 1 photo received')).toBeOnTheScreen();
  expect(visit).toMatchObject({ outcome: 'done', report: { status: 'submitted' } });
  const { signatures, photos } = visit.report.content;
  expect(signatures.client).toEqual({ signerName: 'Claire Martin', path: 'M0 0L600 0' });
  const { bytes } = await fake.apiOf(tom).getFile({ params: { id: photos.plate[0] } });
  expect(String(Buffer.from(bytes))).toBe('jpeg 1200x1600');
});

it('keeps the draft and the photo when the app is killed behind the camera', async () => {
  await press(/^Report/);
  fireEvent.changeText(screen.getByLabelText('Serial'), 'SN-204');
  await restartDuringCapture('Plate, Camera');

  if (Platform.OS === 'ios') await press(/Bakery/, /^Report/);
  else expect(screen.getByRole('button', { name: 'Plate, Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Serial')).toHaveDisplayValue('SN-204');
});

it('restores an unsent “Can’t complete” form when the app is killed behind the camera', async () => {
  await press('Can’t complete');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Other' })));
  fireEvent.changeText(screen.getByLabelText('What happened'), 'Flooded cellar');
  await restartDuringCapture('Photo, Camera');

  if (Platform.OS === 'ios') await press(/Bakery/);
  else expect(screen.getByRole('button', { name: 'Photo, Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
  expect(screen.getByLabelText('What happened')).toHaveDisplayValue('Flooded cellar');
});

it('does not restore a discarded “Can’t complete” form', async () => {
  await press('Can’t complete');
  await act(async () => fireEvent.changeText(screen.getByLabelText('What happened'), 'Flooded cellar'));
  await press('Close', 'Discard', 'Can’t complete');
  expect(screen.getByLabelText('What happened')).toHaveDisplayValue('');
});

it('offers the settings when the camera is refused, and still opens the gallery', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press(/^Report/, 'Plate, Camera', 'Open settings', 'Plate, Gallery');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    allowsMultipleSelection: true,
    selectionLimit: 10,
  });
});

it('shows a refused step under Sync, and delivers it on a retry', async () => {
  const accept = fake.refuse('postStatusEvent', 'forbidden');
  await press('Start travel', 'See why');
  expect(screen.getByText('Something needs you')).toBeOnTheScreen();
  accept();
  await press('Try again');
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  expect(visit.status).toBe('travelling');
});
