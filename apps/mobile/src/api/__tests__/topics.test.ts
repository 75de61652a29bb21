import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createTopicRefresher } from '../topics';

const FETCH_MS = 1000;

function watchSlowQuery() {
  const client = new QueryClient();
  const server = { revision: 0 };
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, FETCH_MS, server.revision)));
  new QueryObserver(client, { queryKey: ['getMe'], queryFn }).subscribe(() => {});
  return {
    server,
    queryFn,
    refresh: createTopicRefresher(client),
    shown: () => client.getQueryData(['getMe']),
  };
}

beforeEach(() => jest.useFakeTimers());

it('leaves alone a query that does not read the topic', async () => {
  const { queryFn, refresh } = watchSlowQuery();
  refresh(['billing']);
  await jest.runAllTimersAsync();
  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('fetches again when a change overtakes a fetch under way', async () => {
  const { server, refresh, shown } = watchSlowQuery();
  server.revision = 1;
  refresh(['users']);
  await jest.runAllTimersAsync();
  expect(shown()).toBe(1);
});

it('keeps a screen moving under a stream of hints, with few requests', async () => {
  const { server, queryFn, refresh, shown } = watchSlowQuery();
  while (server.revision < 100) {
    server.revision += 1;
    refresh(['users']);
    await jest.advanceTimersByTimeAsync(FETCH_MS / 20);
  }
  expect(shown()).toBeGreaterThan(50);
  await jest.runAllTimersAsync();
  expect(shown()).toBe(100);
  expect(queryFn.mock.calls.length).toBeLessThan(8);
});
