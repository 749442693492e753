import type { UserRow } from './store';

export const vouchedNameColumns = ['users.name', 'users.acceptedName', 'users.verifiedAt'] as const;

type Named = Pick<UserRow, 'name' | 'acceptedName' | 'verifiedAt'>;

/** The name that staff verified or have since accepted. Null while there is none. */
export function vouchedNameOf({ name, acceptedName, verifiedAt }: Named): string | null {
  return acceptedName ?? (verifiedAt === null ? null : name);
}

/** A few words of letters. A full stop may end a word or an initial, but cannot join two words, as in a web address. */
const plainName = /^(?:\(?(?:(?:\p{L}\.)+\p{L}?|[\p{L}\p{M}\p{Join_Control}'’·・-]+\.?)\)?,?(?:\s|$)){1,7}$/u;

/** Her name for an email to someone who has not signed in. Staff approve in bulk, so their word alone is not enough. */
export function mailableNameOf(person: Named): string | null {
  const name = vouchedNameOf(person);
  return name !== null && plainName.test(name) ? name : null;
}
