import { LIVE_HEARTBEAT_MS, LIVE_UNAUTHENTICATED, TOPICS } from '@roundbook/contract';
import { openLiveConnection } from '../live-connection';

let sockets;
let listener;
let stop;

const receive = (message) => sockets.at(-1).onmessage({ data: JSON.stringify(message) });

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = jest.fn(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  listener = { onConnected: jest.fn(), onChanged: jest.fn(), onRefused: jest.fn() };
  stop = openLiveConnection('ws://localhost/live', 'abc', listener);
});

afterEach(() => stop());

it('greets with the token, and passes hints on', () => {
  sockets[0].onopen();
  receive({ type: 'ready' });
  receive({ type: 'changed', topics: ['sites'] });
  receive({ type: 'ready' });
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"abc"}');
  expect(listener.onChanged.mock.calls).toEqual([[TOPICS], [['sites']]]);
});

it('replaces a connection that has gone silent, then refetches everything', () => {
  receive({ type: 'ready' });
  jest.advanceTimersByTime(3 * LIVE_HEARTBEAT_MS);
  expect(sockets).toHaveLength(2);
  receive({ type: 'ready' });
  expect(listener.onConnected.mock.calls).toEqual([[true], [false], [true]]);
  expect(listener.onChanged.mock.calls).toEqual([[TOPICS], [TOPICS]]);
});

it('reports a refused token, and tries no more once stopped', () => {
  sockets[0].onclose({ code: LIVE_UNAUTHENTICATED });
  expect(listener.onRefused).toHaveBeenCalledTimes(1);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});
