import type { Role } from '@finlit/shared/people/roles';
import type { Generated } from 'kysely';

export type SignInMethod = 'email' | 'card' | 'review';

export interface SignInTables {
  signInCodes: {
    email: string;
    /** JSON. See features/sign-in/code-records.ts. The row outlasts its codes, for its counts. */
    codes: string | null;
    expiresAt: number;
    sends: Generated<number>;
    sendsSince: number;
    failures: Generated<number>;
    failuresSince: number;
  };
  signIns: {
    tokenHash: string;
    email: string;
    method: Generated<SignInMethod>;
    /** A plain name, such as "Chrome on a Chromebook". */
    device: string | null;
    createdAt: number;
    /** To within an hour. */
    lastUsedAt: number | null;
    expiresAt: number;
  };
  signInCards: { userId: string; codeHash: string; expiresAt: number };
  /** At most one row: the code that an app store's reviewers sign in with. */
  reviewCodes: { codeHash: string; email: string };
  secondSteps: {
    userId: string;
    /** The key that her authenticator app shares. It cannot be hashed, since codes are worked out from it. */
    secret: string;
    /** The one sign-in that was shown the key. */
    startedBy: string;
    /** Null until she has typed a first code. */
    turnedOnAt: number | null;
    /** The half minute of the last code that was accepted. */
    lastCounter: Generated<number>;
    /** A JSON list, of the codes that she has left. */
    recoveryHashes: string;
    failures: Generated<number>;
    failuresSince: number;
  };
  /** The sign-ins, built-in or Clerk's, that have taken the second step. */
  secondStepPasses: { signInHash: string; userId: string; expiresAt: number };
  /** Has a row while the organization requires the step of its staff. */
  secondStepRules: { role: 'staff' };
  setupLinks: { keyHash: string; expiresAt: number };
  /** Clerk's ids that are refused: deleted people (for good), ended sign-ins, and webhooks already handled. */
  retiredClerkIds: { idHash: string; expiresAt: number | null };
  /** What Clerk and we last agreed on, which tells on whose side a later change was made. */
  clerkMirrors: { clerkId: string; email: string; role: Role };
}
