import { type LooseCall, toHttpRequest } from '@finlit/shared/api/request';
import type { CallArguments, ResponseOf, RouteKey } from '@finlit/shared/api/types';
import { getDefaultStore } from 'jotai';
import { ApiFailure } from './failure';
import { endSession, finishSigningOut, sessionAtom } from './session';
import { send } from './transport';

const store = getDefaultStore();

async function exchange<Result>(
  key: RouteKey,
  call: LooseCall | undefined,
  headers: Record<string, string>,
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const session = store.get(sessionAtom);
  const isCurrent = (): boolean => store.get(sessionAtom) === session;
  try {
    if (!session?.signedIn) await finishSigningOut();
    const result = await read(await send(key, call, headers));
    if (!isCurrent()) throw new ApiFailure({ status: 0, detail: 'You signed out before this finished.' });
    return result;
  } catch (error) {
    if (error instanceof ApiFailure && error.status === 401 && session?.signedIn && isCurrent())
      await endSession({ byChoice: false });
    throw error;
  }
}

/** Calls an endpoint by its route key. Screens use the hooks, which also refresh what is shown. */
export function request<Key extends RouteKey>(
  key: Key,
  ...[call]: CallArguments<Key>
): Promise<ResponseOf<Key>> {
  const answers = store.get(sessionAtom)?.answers;
  const { method, path } = toHttpRequest(key, call as LooseCall);
  const last = method === 'GET' ? answers?.get(path) : undefined;

  return exchange(key, call as LooseCall, last ? { 'if-none-match': last.etag } : {}, async (response) => {
    if (response.status === 304) return last?.data;
    const data = response.status === 204 ? undefined : await response.json();
    const etag = response.headers.get('etag');
    if (etag) answers?.set(path, { etag, data });
    return data;
  });
}

/** For endpoints that answer with a file. */
export function requestFile<Key extends RouteKey>(
  key: Key,
  ...[call]: CallArguments<Key>
): Promise<Uint8Array<ArrayBuffer>> {
  return exchange(
    key,
    call as LooseCall,
    {},
    async (response) => new Uint8Array(await response.arrayBuffer()),
  );
}
