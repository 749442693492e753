import type { PushMessage } from '../../ports/push';
import { type Answer, type HttpStandIn, startHttpStandIn } from './http';

interface ExpoStandIn extends HttpStandIn {
  env: Record<string, string>;
  /** The messages that it took. */
  pushed: PushMessage[];
  /** By token: the error that its ticket holds. */
  ticketErrors: Map<string, string>;
  /** By token: the error that its receipt holds, or `pending` for no receipt yet. */
  receiptErrors: Map<string, string>;
}

const refusal = (status: number, code: string, details?: unknown): Answer => [
  status,
  { errors: [{ code, message: code, details }] },
];
const failure = (error: string) => ({ status: 'error', message: error, details: { error } });

/** Expo Push as its documentation describes it. A token with "foreign" in it belongs to another project. */
export async function startExpo(): Promise<ExpoStandIn> {
  const pushed: PushMessage[] = [];
  const ticketErrors = new Map<string, string>();
  const receiptErrors = new Map<string, string>();

  function send(messages: PushMessage[]): Answer {
    if (messages.length > 100) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const tokens = messages.map(({ to }) => to);
    const foreign = tokens.filter((token) => token.includes('foreign'));
    const own = tokens.filter((token) => !foreign.includes(token));
    if (foreign.length > 0 && own.length > 0)
      return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', { '@us/finlit': own, '@them/other': foreign });
    const data = messages.map((message) => {
      const isTooBig = Buffer.byteLength(JSON.stringify(message)) > 4096;
      const error = isTooBig ? 'MessageTooBig' : ticketErrors.get(message.to);
      return error ? failure(error) : { status: 'ok', id: String(pushed.push(message) - 1) };
    });
    return [200, { data }];
  }

  function receipts({ ids }: { ids: string[] }): Answer {
    const entries = ids.flatMap((id) => {
      const message = pushed[Number(id)];
      const error = message ? receiptErrors.get(message.to) : 'pending';
      return error === 'pending' ? [] : [[id, error ? failure(error) : { status: 'ok' }]];
    });
    return [200, { data: Object.fromEntries(entries) }];
  }

  const service = await startHttpStandIn(({ path, headers, body }) => {
    if (headers.authorization !== 'Bearer expo-secret') return refusal(401, 'UNAUTHORIZED');
    return path === '/--/api/v2/push/send'
      ? send(body as PushMessage[])
      : receipts(body as { ids: string[] });
  }, refusal(429, 'TOO_MANY_REQUESTS')[1]);

  const env = { EXPO_ACCESS_TOKEN: 'expo-secret', EXPO_BASE_URL: service.url };
  return { ...service, env, pushed, ticketErrors, receiptErrors };
}
