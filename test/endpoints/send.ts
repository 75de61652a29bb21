import { urlOf, type AnyRequest, type Endpoint } from '@roundbook/contract';

export interface RawReply {
  status: number;
  text: string;
}

/** Sends anything at all to an endpoint. `file` goes as it is, in place of a JSON body. */
export async function send(
  { serverUrl, token }: { serverUrl: string; token?: string },
  endpoint: Endpoint,
  request: AnyRequest,
): Promise<RawReply> {
  const reply = await fetch(serverUrl + urlOf(endpoint, request), {
    method: endpoint.method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: (request.file as BodyInit | undefined) ?? JSON.stringify(request.body),
  });
  return { status: reply.status, text: await reply.text() };
}
