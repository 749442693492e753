import { day, minute } from '../time/units';

export const codeLifetime = 10 * minute;
export const cardLifetime = 14 * day;

/** Too many to guess, even from a copy of the database. Digits, so that one keypad types every kind of code. */
export const longCodeLength = 24;

/** Without the spaces and dashes that she typed or pasted. */
export const compactCode = (code: string): string => code.replace(/[\s\p{Pd}]/gu, '');

export const isLongCode = (code: string): boolean => compactCode(code).length === longCodeLength;

export const inGroupsOfFour = (code: string, gap = '-'): string => code.replace(/(.{4})(?=.)/g, `$1${gap}`);
