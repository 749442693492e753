import type { Work } from '../../db/transact';

/** A copy of a program asks for consent in the same words. Nobody's signature carries over. */
export async function copyConsentRequirement(
  { tx, now }: Work,
  fromProgramId: string,
  toProgramId: string,
): Promise<void> {
  const original = await tx
    .selectFrom('consentRequirements')
    .select(['kind', 'required', 'textId'])
    .where('id', '=', fromProgramId)
    .executeTakeFirst();
  if (!original) return;
  await tx
    .insertInto('consentRequirements')
    .values({ ...original, id: toProgramId, createdAt: now })
    .execute();
}
