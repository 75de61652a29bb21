import { ApiContext } from '@/api/api-context';
import { InView } from '@/api/in-view';
import { useLiveOperations } from '@/modes/dispatcher/hooks/use-board';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

const advanceTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Every reply has the same technician under a new tag. */
async function renderLiveOperations({ inView }) {
  const queryClient = new QueryClient();
  const getLiveOperations = jest.fn(async () => {
    const tag = `tag${getLiveOperations.mock.calls.length}`;
    return { tags: [tag], technicians: [{ id: 'tom', tag, stops: [] }] };
  });
  const wrapper = ({ children }) => (
    <ApiContext value={{ getLiveOperations }}>
      <QueryClientProvider client={queryClient}>
        <InView value={inView}>{children}</InView>
      </QueryClientProvider>
    </ApiContext>
  );
  const { result } = renderHook(() => useLiveOperations().data, { wrapper });
  await advanceTime(100);
  return { queryClient, getLiveOperations, result };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-08T08:00:30Z') }));

it('refetches with its known tags at the start of the next minute', async () => {
  const { getLiveOperations } = await renderLiveOperations({ inView: true });
  await advanceTime(31_000);
  expect(getLiveOperations.mock.calls.map(([{ query }]) => query.known)).toEqual(['', 'tag1']);
});

it('keeps the reference of a technician of whom only the tag changed', async () => {
  const { queryClient, result } = await renderLiveOperations({ inView: true });
  const [technician] = result.current.technicians;
  await act(() => queryClient.invalidateQueries());
  await advanceTime(100);
  expect(result.current.technicians[0]).toBe(technician);
});

it('loads once on a covered screen, and does not refetch', async () => {
  const { queryClient, getLiveOperations } = await renderLiveOperations({ inView: false });
  await act(() => queryClient.invalidateQueries());
  await advanceTime(31_000);
  expect(getLiveOperations).toHaveBeenCalledTimes(1);
});
