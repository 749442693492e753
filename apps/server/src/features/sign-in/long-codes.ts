import { randomInt } from 'node:crypto';
import { compactCode, inGroupsOfFour, longCodeLength } from '@finlit/shared/sign-in/rules';
import { hashToken } from '../../db/tokens';

/** In groups, with no spaces, so that it is still one word at the end of a printed line. */
export function newLongCode(): string {
  return inGroupsOfFour(Array.from({ length: longCodeLength }, () => randomInt(10)).join(''));
}

export function hashLongCode(code: string): string {
  return hashToken(compactCode(code));
}
