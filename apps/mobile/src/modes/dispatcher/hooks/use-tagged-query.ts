import {
  knownTagsOf,
  withHeldTechnicians,
  type ApiReply,
  type ApiRequest,
  type TaggedTechnicians,
} from '@roundbook/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api';
import { callEndpoint } from '@/api/call-endpoint';

/** Like `useApiQuery`, but a refetch brings only the technicians who changed. The others keep their identity. */
export function useTaggedQuery<Name extends 'getBoard' | 'getLiveOperations'>(
  name: Name,
  request: ApiRequest<Name> & { query: object },
  options?: Omit<UseQueryOptions<ApiReply<Name>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ApiReply<Name>> {
  type Reply = ApiReply<Name> & TaggedTechnicians;
  const api = useApi();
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
  });
}
