import { endpoints, type Endpoint, type Topic } from '@roundbook/contract';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';

const PAUSE_BETWEEN_REFRESHES_MS = 100;

export const endpointsByName: Partial<Record<string, Endpoint>> = endpoints;

/** The queries that read any of the topics. A query's key starts with its endpoint's name. */
export function queriesReading(topics: readonly Topic[]): QueryFilters {
  return {
    predicate: ({ queryKey }) =>
      endpointsByName[String(queryKey[0])]?.reads?.some((topic) => topics.includes(topic)) ?? false,
  };
}

/** Refetches at once on a first hint, and gathers those that arrive meanwhile into one more round. */
export function createTopicRefresher(queryClient: QueryClient): (topics: readonly Topic[]) => void {
  const waiting = new Set<Topic>();
  let running = false;

  async function drain(): Promise<void> {
    running = true;
    while (waiting.size > 0) {
      const stale = queriesReading([...waiting]);
      waiting.clear();
      // A fetch under way may predate the change. Cancelling it would starve a busy screen, so it ends first.
      await queryClient.refetchQueries({ ...stale, fetchStatus: 'fetching' }, { cancelRefetch: false });
      await queryClient.invalidateQueries(stale, { cancelRefetch: false });
      await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_REFRESHES_MS));
    }
    running = false;
  }

  return (topics) => {
    for (const topic of topics) waiting.add(topic);
    if (!running) void drain();
  };
}
