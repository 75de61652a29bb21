import { NoConnectionError } from '@/api/http-transport';
import { App } from '@/app-root';
import { endSession, startSession, useSession } from '@/stores/session';
import { ApiError } from '@roundbook/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { sessionOf } from './sessions';

jest.mock('@/navigation/routes', () => ({
  ROUTES: {
    More: {
      ...jest.requireActual('@/navigation/routes/shell').shellRoutes.More,
      load: async () => jest.requireActual('@/navigation/screens/more-screen').MoreScreen,
    },
  },
}));

const session = sessionOf('manager');
const refusal = (code, message) => new ApiError(401, { code, message, fields: [], details: {} });

async function openApp(api) {
  render(<App server={{ api, listen: () => () => {} }} />);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function signIn() {
  fireEvent.changeText(screen.getByLabelText('Company code'), ' Northside ');
  fireEvent.changeText(screen.getByLabelText('Username'), 'Manager');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => endSession('signedOut')));

it('keeps the token in the secure store until sign-out', async () => {
  await openApp({ signIn: async () => session, getMe: async () => session, signOut: async () => {} });
  await signIn();
  expect(await screen.findByText('Lena Fischer')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('roundbook.token')).toBe(session.token);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign out' })));
  expect(screen.getByText('Contact your company')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('roundbook.token')).toBeNull();
});

it('opens on a cold start with no network', async () => {
  await startSession(session);
  useSession.setState({ session: null });
  const unreachable = () => Promise.reject(new NoConnectionError());
  await openApp({ getMe: unreachable, getHealth: unreachable });
  expect(await screen.findByText('Lena Fischer')).toBeOnTheScreen();
});

it('returns a deactivated user to Sign-in and says why', async () => {
  await startSession(session);
  await openApp({ getMe: () => Promise.reject(refusal('userDeactivated', 'Deactivated')) });
  expect(await screen.findByText(/Your account has been deactivated/)).toBeOnTheScreen();
});
