import {
  knownTagsOf,
  withHeldTechnicians,
  type ApiReply,
  type ApiRequest,
  type TaggedTechnicians,
} from '@roundbook/contract';
import { MINUTE_MS } from '@roundbook/domain';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import { useApi } from '@/api';
import { callEndpoint } from '@/api/call-endpoint';
import { InView } from '@/api/in-view';

const CLOCK_TOLERANCE_MS = 500;

/** Every tag expires with the minute. Refetching then keeps that full reload from delaying the next status. */
function getTagExpiryDelayMs(): number {
  return MINUTE_MS - ((Date.now() - CLOCK_TOLERANCE_MS) % MINUTE_MS);
}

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
    refetchInterval: getTagExpiryDelayMs,
    // A covered screen still loads once: assigning offline needs the board's technicians.
    enabled: ({ state }) => inView || state.data === undefined,
  });
}
