import { createClerkClient, type User } from '@clerk/backend';
import { isClerkAPIResponseError } from '@clerk/backend/errors';
import { verifyWebhook } from '@clerk/backend/webhooks';
import { hour, second } from '@finlit/shared/time/units';
import { errors, type JSONWebKeySet, jwtVerify } from 'jose';
import { type Config, SetupError } from '../config';
import { RetryLater } from '../jobs/job';
import type { Clock } from '../ports/clock';
import { type Directory, type DirectoryEvent, DirectoryRefusal } from '../ports/directory';
import { followKeys } from './clerk-keys';

const changes: Record<string, DirectoryEvent['change']> = {
  'user.updated': 'person-changed',
  'user.deleted': 'person-deleted',
  'session.ended': 'sign-in-ended',
  'session.removed': 'sign-in-ended',
  'session.revoked': 'sign-in-ended',
};

/** A publishable key is the host of the instance's Frontend API, which also issues its tokens. */
function clerkOrigin(publishableKey: string): string {
  const encoded = /^pk_(?:test|live)_(.+)$/.exec(publishableKey)?.[1] ?? '';
  const host = /^([\w.:-]+)\$$/.exec(Buffer.from(encoded, 'base64').toString())?.[1];
  if (!host)
    throw new SetupError("CLERK_PUBLISHABLE_KEY is not one of Clerk's. Copy it again from the dashboard.");
  return `https://${host}`;
}

const nonsense = (): Error => new Error("Clerk's answer made no sense");

/** Null where Clerk has no such record. The SDK has no time-out and retries nothing. */
async function ask<Answer>(call: Promise<Answer>, timeout: number): Promise<Answer | null> {
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<never>((_, reject) => {
    timer = setTimeout(reject, timeout);
  });
  try {
    return await Promise.race([call, silence]);
  } catch (error) {
    if (!error || !isClerkAPIResponseError(error) || !error.status) throw new Error('Clerk did not answer');
    const { status, retryAfter } = error;
    const code = error.errors[0]?.code;
    // A proxy's own 404 has no code, and must not pass for a finished deletion.
    if (code === 'resource_not_found') return null;
    const summary = `Clerk answered ${status}${code ? ` (${code})` : ''}`;
    if (retryAfter) throw new RetryLater(summary, Math.min(retryAfter * second, hour));
    throw status === 400 || status === 422 ? new DirectoryRefusal(summary) : new Error(summary);
  } finally {
    clearTimeout(timer);
  }
}

export function createClerkDirectory(
  config: Config,
  { publishableKey, secretKey, webhookSecret, apiUrl }: NonNullable<Config['clerk']>,
  clock: Clock,
  timeout = 5 * second,
): Directory {
  const issuer = clerkOrigin(publishableKey);
  const { users, emailAddresses, sessions, jwks } = createClerkClient({
    secretKey,
    ...(apiUrl && { apiUrl }),
    telemetry: { disabled: true },
  });

  async function fetchKeys(): Promise<JSONWebKeySet> {
    const set = await ask(jwks.getJwks(), timeout);
    if (!Array.isArray(set?.keys) || !set.keys.some((key) => key?.kid)) throw nonsense();
    return set as JSONWebKeySet;
  }
  const keys = followKeys(fetchKeys, clock);

  /** Makes sure that an answer is about the record that was asked for. */
  async function about<Answer extends { id: string | null }>(
    id: string,
    call: Promise<Answer>,
  ): Promise<Answer | null> {
    const answer = await ask(call, timeout);
    if (answer !== null && answer?.id !== id) throw nonsense();
    return answer;
  }
  const readUser = (id: string): Promise<User | null> => about(id, users.getUser(id));

  return {
    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify(token, keys, {
          algorithms: ['RS256'],
          issuer,
          requiredClaims: ['exp'],
          clockTolerance: 5,
          currentDate: new Date(clock.now()),
        });
        const { sub, sid, azp, sts } = payload;
        // A phone sends no Origin, so its tokens have no azp.
        if (azp !== undefined && azp !== config.publicUrl) return null;
        if (sts === 'pending' || typeof sub !== 'string' || typeof sid !== 'string') return null;
        return { personId: sub, signInId: sid };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },

    async verifyEvent(headers, body) {
      if (!webhookSecret) return null;
      const request = new Request(config.publicUrl, { method: 'POST', headers, body });
      const event = await verifyWebhook(request, { signingSecret: webhookSecret }).catch(() => null);
      if (!event) return null;
      const { id: subject } = (event.data ?? {}) as { id?: unknown };
      return {
        id: headers.get('svix-id')?.trim() ?? '',
        change: typeof subject === 'string' ? (changes[event.type] ?? null) : null,
        subject: String(subject),
      };
    },

    async read(id) {
      const user = await readUser(id);
      if (!user) return null;
      const primary = user.primaryEmailAddress;
      const isVerified = primary?.verification?.status === 'verified';
      return {
        email: isVerified ? primary.emailAddress.trim().toLowerCase() : null,
        role: user.publicMetadata?.role,
      };
    },

    async listSignIns(userId) {
      const page = await ask(sessions.getSessionList({ userId, status: 'active', limit: 100 }), timeout);
      if (!Array.isArray(page?.data)) throw nonsense();
      return page.data.map(({ id, latestActivity: seen, createdAt, lastActiveAt }) => ({
        id,
        device: [seen?.browserName, seen?.deviceType].filter(Boolean).join(' on ') || null,
        createdAt,
        lastUsedAt: lastActiveAt,
      }));
    },

    async setRole(id, role) {
      await about(id, users.updateUserMetadata(id, { publicMetadata: { role } }));
    },

    async setEmail(id, email) {
      const addresses = (await readUser(id))?.emailAddresses ?? [];
      const kept = addresses.find(({ emailAddress }) => emailAddress.toLowerCase() === email);
      const flags = { verified: true, primary: true };
      const saved = await ask(
        kept
          ? emailAddresses.updateEmailAddress(kept.id, flags)
          : emailAddresses.createEmailAddress({ userId: id, emailAddress: email, ...flags }),
        timeout,
      );
      if (!saved?.id) throw nonsense();
      for (const old of addresses.filter((address) => address !== kept))
        await about(old.id, emailAddresses.deleteEmailAddress(old.id));
    },

    async remove(id) {
      await about(id, users.deleteUser(id));
    },

    async check() {
      await fetchKeys();
    },
  };
}
