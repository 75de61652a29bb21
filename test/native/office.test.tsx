import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { App } from '@/app-root';
import { startSession } from '@/stores/session';
import { createApi } from '@roundbook/contract';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { applyAppStyles } from './styles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapKey: { ios: true, android: false } } } }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Pin', Polyline: 'Line' }));
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

let child, api;
const unanswered = [];

applyAppStyles();

beforeAll(async () => {
  child = fork(require.resolve('./office-server'), { execArgv: ['--import', 'tsx'] });
  const [{ url, now, session }] = await once(child, 'message');
  async function send({ endpoint: { method }, url: path, headers, body }) {
    const sent = request(url + path, {
      method,
      headers: { ...headers, authorization: `Bearer ${session.token}` },
    });
    const [reply] = await once(sent.end(body), 'response');
    return { status: reply.statusCode, header: (name) => reply.headers[name], body: await text(reply) };
  }
  api = createApi((call) => new Promise((resolve) => unanswered.push(() => send(call).then(resolve))));
  await startSession(session);
  Dimensions.set({ window: PHONE, screen: PHONE });
  jest.useFakeTimers({ now: Date.parse(now), doNotFake: ['nextTick', 'setImmediate'] });
});
afterAll(() => {
  child.disconnect();
  return once(child, 'exit');
});

/** Nothing is measured under Jest, and the board and the charts wait to learn their size. */
function layOut() {
  const waiting = screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  for (const { type, props } of waiting) {
    const layout = { x: 0, y: 0, width: PHONE.width, height: type === 'Text' ? 16 : PHONE.height };
    props.onLayout({ persist() {}, nativeEvent: { layout } });
  }
}

async function settle() {
  for (let quietTurns = 0; quietTurns < 2; quietTurns = unanswered.length > 0 ? 0 : quietTurns + 1) {
    await act(() => Promise.all(unanswered.splice(0).map((answer) => answer())));
    await act(() => jest.advanceTimersByTimeAsync(500));
    await act(async () => layOut());
  }
}

/** A browser shows text wherever it stands. A phone shows it inside Text only. */
function textOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text').flatMap(
    ownText,
  );
}

function ownText({ children }) {
  return children.flatMap((child) => {
    if (typeof child === 'string') return child;
    return typeof child.type === 'string' ? [] : ownText(child);
  });
}

it.each([
  ['board', 'Bakery'],
  ['live', 'Bakery'],
  ['interventions/editor', 'Save as Planned'],
  ['reports', 'Interventions done by client'],
  ['configuration', 'Report templates'],
])('shows %s on a phone', async (path, content) => {
  Linking.getInitialURL.mockResolvedValue(`roundbook://${path}`);
  await renderAsync(<App server={{ api, listen: () => () => {} }} />);
  await settle();
  expect(screen.queryAllByText(content)).not.toHaveLength(0);
  expect(textOutsideText()).toEqual([]);
});
