import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { type CryptoKey, exportJWK, generateKeyPair, type JWK, type JWTPayload, SignJWT } from 'jose';
import { type Answer, type Call, type HttpStandIn, startHttpStandIn } from './http';

/** A reserved name, which can never resolve. */
export const clerkHost = 'clerk.finlit.invalid';

interface Address {
  object: 'email_address';
  id: string;
  email_address: string;
  verification: { status: string };
  linked_to: [];
}

export interface ClerkUser {
  object: 'user';
  id: string;
  primary_email_address_id: string;
  email_addresses: Address[];
  public_metadata: { role?: string };
}

export interface ClerkStandIn extends HttpStandIn {
  env: Record<string, string>;
  users: Map<string, ClerkUser>;
  /** The keys that it publishes, oldest first. It signs with the newest. */
  keys: JWK[];
  addUser(email: string, status?: string): ClerkUser;
  rotateKey(): Promise<void>;
  /** A session token, issued at `now`. */
  token(user: ClerkUser, now: number, claims?: JWTPayload): Promise<string>;
  /** The headers and body of a signed webhook. */
  webhook(type: string, data: object, sentAt?: number): { headers: Record<string, string>; body: string };
}

const refusal = (status: number, code: string): Answer => [
  status,
  { errors: [{ code, message: code, long_message: code }] },
];
const deleted = (id: string): Answer => [200, { object: 'deleted', id, deleted: true }];

function newAddress(email: string, status = 'verified'): Address {
  return {
    object: 'email_address',
    id: `idn_${randomUUID()}`,
    email_address: email,
    verification: { status },
    linked_to: [],
  };
}

function answerAboutAddress(users: ClerkUser[], { method, body }: Call, id: string): Answer {
  const { user_id, email_address = '' } = (body ?? {}) as Record<string, string>;
  const holds = (user: ClerkUser): boolean =>
    user.email_addresses.some((address) => address.id === id || address.email_address === email_address);
  const holder = users.find(holds);
  if (method === 'DELETE' && holder) {
    holder.email_addresses = holder.email_addresses.filter((address) => address.id !== id);
    return deleted(id);
  }
  if (holder) return refusal(422, 'form_identifier_exists');
  const user = users.find((one) => one.id === user_id);
  if (!user) return refusal(404, 'resource_not_found');
  const address = newAddress(email_address);
  user.email_addresses.push(address);
  user.primary_email_address_id = address.id;
  return [200, address];
}

/** Clerk's Backend API as its documentation describes it. */
export async function startClerk(): Promise<ClerkStandIn> {
  const users = new Map<string, ClerkUser>();
  const keys: JWK[] = [];
  /** By id. A sign-in begins with its first token. */
  const sessions = new Map<unknown, { user_id: string }>();
  const webhookKey = randomBytes(24);
  let signer: { kid: string; key: CryptoKey };

  async function rotateKey(): Promise<void> {
    const { publicKey, privateKey } = await generateKeyPair('RS256');
    signer = { kid: `ins_${randomUUID()}`, key: privateKey };
    keys.push({ ...(await exportJWK(publicKey)), kid: signer.kid, alg: 'RS256', use: 'sig' });
  }
  await rotateKey();

  const service = await startHttpStandIn((call) => {
    if (call.headers.authorization !== 'Bearer sk_live_secret') return refusal(401, 'clerk_key_invalid');
    const [, , collection, id = ''] = call.path.split('/');
    if (collection === 'jwks') return [200, { keys }];
    if (collection?.startsWith('sessions?')) {
      const userId = new URLSearchParams(collection.split('?')[1]).get('user_id');
      const data = [...sessions.values()].filter(({ user_id }) => user_id === userId);
      return [200, { data, total_count: data.length }];
    }
    if (collection === 'email_addresses') return answerAboutAddress([...users.values()], call, id);
    const user = users.get(id);
    if (!user) return refusal(404, 'resource_not_found');
    if (call.method === 'DELETE' && users.delete(id)) return deleted(id);
    if (call.method === 'PATCH')
      Object.assign(user.public_metadata, (call.body as ClerkUser).public_metadata);
    return [200, user];
  }, refusal(429, 'too_many_requests')[1]);

  return {
    ...service,
    users,
    keys,
    rotateKey,
    env: {
      CLERK_PUBLISHABLE_KEY: `pk_live_${btoa(`${clerkHost}$`)}`,
      CLERK_SECRET_KEY: 'sk_live_secret',
      CLERK_WEBHOOK_SIGNING_SECRET: `whsec_${webhookKey.toString('base64')}`,
      CLERK_API_URL: service.url,
    },
    addUser(email, status) {
      const address = newAddress(email, status);
      const user: ClerkUser = {
        object: 'user',
        id: `user_${randomUUID()}`,
        primary_email_address_id: address.id,
        email_addresses: [address],
        public_metadata: {},
      };
      users.set(user.id, user);
      return user;
    },
    token({ id }, now, claims) {
      const iat = Math.floor(now / 1000);
      const usual = {
        sub: id,
        sid: `sess_${id}`,
        iss: `https://${clerkHost}`,
        iat,
        nbf: iat - 10,
        exp: iat + 60,
        v: 2,
        sts: 'active',
      };
      const session = {
        object: 'session',
        id: claims?.sid ?? usual.sid,
        user_id: id,
        status: 'active',
        created_at: now,
        last_active_at: now,
        latest_activity: { browser_name: 'Chrome', device_type: 'Macintosh' },
      };
      sessions.set(session.id, session);
      return new SignJWT({ ...usual, ...claims })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT', kid: signer.kid, cat: 'cl_B7d4PD111AAA' })
        .sign(signer.key);
    },
    webhook(type, data, sentAt = Date.now()) {
      const id = `msg_${randomUUID()}`;
      const timestamp = String(Math.floor(sentAt / 1000));
      const body = JSON.stringify({ object: 'event', type, data, timestamp: sentAt });
      const signature = createHmac('sha256', webhookKey)
        .update(`${id}.${timestamp}.${body}`)
        .digest('base64');
      return {
        body,
        headers: {
          'content-type': 'application/json',
          'svix-id': id,
          'svix-timestamp': timestamp,
          'svix-signature': `v1,${signature}`,
        },
      };
    },
  };
}
