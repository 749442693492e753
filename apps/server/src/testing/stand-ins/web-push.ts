import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { DeviceInput } from '@finlit/shared/delivery/inputs';
import { importJWK, type JWTPayload, jwtVerify } from 'jose';
import type { WebPushTransport } from '../../ports/push';
import { startStandIn } from '../loopback';

interface Push {
  endpoint: string;
  headers: IncomingHttpHeaders;
  /** Of its VAPID token, whose signature was good. */
  claims: JWTPayload;
  content: { title: string; body: string; data: Record<string, string> };
}

/** A status with its headers, a dropped connection, or no answer until the promise settles. */
type Trouble = [status: number, headers?: Record<string, string>] | 'down' | Promise<void>;

export interface WebPushStandIn {
  url: string;
  /** Takes every request to this stand-in, whatever host it names. */
  transport: WebPushTransport;
  /** The endpoint of every request that came, taken or not. */
  calls: string[];
  pushed: Push[];
  /** By endpoint. */
  troubles: Map<string, Trouble>;
  /** What a browser's `pushManager.subscribe` does. Only pushes signed with `serverKey` are taken. */
  subscribe(serverKey: string, host?: string): Required<DeviceInput>;
}

interface Browser {
  serverKey: string;
  pair: ReturnType<typeof createECDH>;
  secret: Buffer;
}

/** RFC 8291 over RFC 8188, on Node's own primitives, so that it shares no code with the sender. */
function decrypt(body: Buffer, { pair, secret }: Browser): string {
  const derive = (key: Buffer, salt: Buffer, info: Buffer | string, length: number): Buffer =>
    Buffer.from(hkdfSync('sha256', key, salt, info, length));
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body.readUInt8(20));
  const record = body.subarray(21 + senderKey.length);
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), pair.getPublicKey(), senderKey]);
  const material = derive(pair.computeSecret(senderKey), secret, info, 32);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    derive(material, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(material, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

/** RFC 8292. Throws unless the token is for this host, and signed with the key that the browser subscribed to. */
async function verify(authorization: string, endpoint: string, { serverKey }: Browser): Promise<JWTPayload> {
  const [, token = '', key] = /^vapid t=(\S+), k=(\S+)$/.exec(authorization) ?? [];
  if (key !== serverKey) throw new Error('Another server signed this');
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
  const publicKey = await importJWK({ kty: 'EC', crv: 'P-256', x, y }, 'ES256');
  const checks = { audience: new URL(endpoint).origin, requiredClaims: ['exp', 'sub'] };
  return (await jwtVerify(token, publicKey, checks)).payload;
}

/** Every browser maker's push service, and the browsers behind them. */
export async function startWebPush(): Promise<WebPushStandIn> {
  const browsers = new Map<string, Browser>();
  const calls: string[] = [];
  const pushed: Push[] = [];
  const troubles = new Map<string, Trouble>();

  async function take(endpoint: string, headers: IncomingHttpHeaders, body: Buffer): Promise<number> {
    const browser = browsers.get(endpoint);
    if (!browser) return 404;
    if (body.length > 4096) return 413;
    if (headers['content-encoding'] !== 'aes128gcm' || !/^\d+$/.test(String(headers.ttl))) return 400;
    const claims = await verify(headers.authorization ?? '', endpoint, browser).catch(() => null);
    if (!claims) return 403;
    pushed.push({ endpoint, headers, claims, content: JSON.parse(decrypt(body, browser)) });
    return 201;
  }

  const url = await startStandIn(async (request, response) => {
    const endpoint = decodeURIComponent(request.url?.slice(1) ?? '');
    calls.push(endpoint);
    const body = await buffer(request);
    const trouble = await troubles.get(endpoint);
    if (trouble === 'down') return request.socket.destroy();
    const [status, headers] = trouble ?? [await take(endpoint, request.headers, body)];
    return response.writeHead(status, headers).end();
  });

  return {
    url,
    transport: (endpoint, request) => fetch(`${url}/${encodeURIComponent(endpoint.href)}`, request),
    calls,
    pushed,
    troubles,
    subscribe(serverKey, host = 'fcm.googleapis.com') {
      const browser = { serverKey, pair: createECDH('prime256v1'), secret: randomBytes(16) };
      // As long as the longest real ones, which are Microsoft's.
      const token = `https://${host}/send/${randomBytes(400).toString('base64url')}`;
      browsers.set(token, browser);
      const keys = {
        p256dh: browser.pair.generateKeys('base64url'),
        auth: browser.secret.toString('base64url'),
      };
      return { token, keys };
    },
  };
}
