import { hash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids sort by age, which keeps inserts at the end of each index. They are not secrets. */
export function newId(): string {
  return v7();
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are stored hashed, so that a copy of the database opens nothing. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
