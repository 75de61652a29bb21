import type { ApiReply, ApiRequest, EndpointName } from '@roundbook/contract';
import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import { useApi } from './api-context';
import { callEndpoint } from './call-endpoint';
import { InView } from './in-view';

/** An endpoint's reply, refetched when a topic that it reads changes. A null request waits. */
export function useApiQuery<Name extends EndpointName, Data = ApiReply<Name>>(
  name: Name,
  request: ApiRequest<Name> | null,
  options?: Omit<UseQueryOptions<ApiReply<Name>, Error, Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<NoInfer<Data>> {
  const api = useApi();
  return useQuery<ApiReply<Name>, Error, Data>({
    queryKey: [name, request],
    queryFn: request ? ({ signal }) => callEndpoint(api, name, request, { signal }) : skipToken,
    ...options,
    enabled: use(InView) && options?.enabled,
  });
}
