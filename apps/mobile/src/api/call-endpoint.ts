import type { Api, ApiReply, ApiRequest, CallOptions, EndpointName } from '@roundbook/contract';

/** `api[name](request)`, which the compiler cannot type while the name is generic. */
export function callEndpoint<Name extends EndpointName>(
  api: Api,
  name: Name,
  request: ApiRequest<Name>,
  options?: CallOptions,
): Promise<ApiReply<Name>> {
  const call = api[name] as (request: unknown, options?: CallOptions) => Promise<unknown>;
  return call(request, options) as Promise<ApiReply<Name>>;
}
