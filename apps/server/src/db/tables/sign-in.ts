import type { Role } from '@finlit/shared/people/roles';
import type { Generated } from 'kysely';

export interface SignInTables {
  signInCodes: {
    email: string;
    /** Null once the code is used. The row stays for its counts. */
    codeHash: string | null;
    expiresAt: number;
    tries: Generated<number>;
    sends: Generated<number>;
    sendsSince: number;
    failures: Generated<number>;
    failuresSince: number;
  };
  signIns: { tokenHash: string; email: string; createdAt: number; expiresAt: number };
  setupLinks: { keyHash: string; expiresAt: number };
  /** Clerk's ids that are refused: deleted people (for good), ended sign-ins, and webhooks already handled. */
  retiredClerkIds: { idHash: string; expiresAt: number | null };
  /** What Clerk and we last agreed on, which tells on whose side a later change was made. */
  clerkMirrors: { clerkId: string; email: string; role: Role };
}
