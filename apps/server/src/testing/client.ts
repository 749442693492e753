import { type LooseCall, toHttpRequest } from '@finlit/shared/api/request';
import type { CallArguments, ProblemDetails, ResponseOf, RouteKey } from '@finlit/shared/api/types';

interface Reply<Key extends RouteKey> {
  status: number;
  headers: Headers;
  /** Parsed where it is JSON. */
  body: ResponseOf<Key> & ProblemDetails;
  bytes: Buffer;
}

export interface Client {
  token: string | null;
  /** Gives the reply, whatever its status. */
  send<Key extends RouteKey>(key: Key, ...call: CallArguments<Key>): Promise<Reply<Key>>;
  /** Gives the body, and throws unless the request worked. */
  call<Key extends RouteKey>(key: Key, ...call: CallArguments<Key>): Promise<ResponseOf<Key>>;
}

export function createClient(url: string, token: string | null): Client {
  const send: Client['send'] = async (key, ...[call]) => {
    const { method, path, headers, body } = toHttpRequest(key, call as LooseCall);
    if (token) headers.authorization = `Bearer ${token}`;
    const response = await fetch(url + path, { method, headers, body });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
      bytes,
    };
  };
  return {
    token,
    send,
    async call(key, ...call) {
      const { status, body } = await send(key, ...call);
      if (status >= 300) throw new Error(`${key} answered ${status}: ${body?.detail}`);
      return body;
    },
  };
}
