import type { Viewer } from '../db/viewers';

/** Someone who has proved that she holds an email address. She may not have a profile yet. */
export interface Caller {
  email: string;
  /** Her id at the outside sign-in service, if there is one. */
  externalId: string | null;
  /** Tells this sign-in from her others. */
  signInHash: string;
  viewer: Viewer | null;
  /** She is staff, and this sign-in opens nothing until it has taken the second step. */
  owesSecondStep?: boolean;
}

export interface Identity {
  /** Null for a token that is unknown, expired or revoked. */
  authenticate(token: string): Promise<Caller | null>;
}
