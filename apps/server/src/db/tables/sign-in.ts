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
}
