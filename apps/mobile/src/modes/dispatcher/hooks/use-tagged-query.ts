import {
  knownTagsOf,
  withHeldTechnicians,
  type ApiReply,
  type ApiRequest,
  type TaggedTechnicians,
} from '@roundbook/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import { useApi } from '@/api';
import { callEndpoint } from '@/api/call-endpoint';
import { InView } from '@/api/in-view';

/** Expected times move with the clock even when nobody taps. */
const REFETCH_INTERVAL_MS = 20_000;

/** Lets structural sharing keep a technician of whom only the tag changed, so that their row does not render. */
function clearTags<Reply extends TaggedTechnicians>(reply: Reply): Reply {
  return {
    ...reply,
    tags: [],
    technicians: reply.technicians.map((technician) => ({ ...technician, tag: '' })),
  };
}

/** Like `useApiQuery`, but a refetch brings only the technicians who changed. The others keep their identity. */
export function useTaggedQuery<Name extends 'getBoard' | 'getLiveOperations'>(
  name: Name,
  request: ApiRequest<Name> & { query: object },
  options?: Omit<UseQueryOptions<ApiReply<Name>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ApiReply<Name>> {
  type Reply = ApiReply<Name> & TaggedTechnicians;
  const api = useApi();
  const inView = use(InView);
  return useQuery<ApiReply<Name>>({
    queryKey: [name, request],
    async queryFn({ client, queryKey, signal }) {
      const held = client.getQueryData<Reply>(queryKey);
      const query = { ...request.query, known: knownTagsOf(held) };
      return withHeldTechnicians(
        (await callEndpoint(api, name, { ...request, query }, { signal })) as Reply,
        held,
      );
    },
    ...options,
    select: clearTags,
    refetchInterval: REFETCH_INTERVAL_MS,
    // A covered screen still loads once: assigning offline needs the board's technicians.
    enabled: ({ state }) => inView || state.data === undefined,
  });
}
