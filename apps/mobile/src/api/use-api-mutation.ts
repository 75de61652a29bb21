import type { ApiReply, ApiRequest, EndpointName } from '@roundbook/contract';
import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useApi } from './api-context';
import { callEndpoint } from './call-endpoint';
import { endpointsByName, queriesReading } from './topics';

export type ApiMutation<Name extends EndpointName> = UseMutationResult<
  ApiReply<Name>,
  Error,
  ApiRequest<Name>
>;

/** Calls an endpoint, then refetches whatever reads a topic that it changes. */
export function useApiMutation<Name extends EndpointName>(
  name: Name,
  options?: Omit<UseMutationOptions<ApiReply<Name>, Error, ApiRequest<Name>>, 'mutationFn'>,
): ApiMutation<Name> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: ApiRequest<Name>) =>
      // Also after a failure: a refusal often means that the screen was out of date.
      callEndpoint(api, name, request).finally(() => {
        void queryClient.invalidateQueries(queriesReading(endpointsByName[name]?.changes ?? []));
      }),
    ...options,
  });
}
