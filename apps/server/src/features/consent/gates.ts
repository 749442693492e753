import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';

type Operand = string | Expression<unknown>;

function lacksConsent(userId: Operand, subjectId: Operand): RawBuilder<SqlBool> {
  return sql`exists (select 1 from consentRequirements as gateRule
    where gateRule.id = ${subjectId} and gateRule.required = 1
    and exists (select 1 from users as gateUser where gateUser.id = ${userId} and gateUser.role = 'student')
    and not exists (select 1 from consents as gateConsent
      where gateConsent.userId = ${userId} and gateConsent.subjectId = gateRule.id and gateConsent.status = 'signed'))`;
}

/** True for a student whose guardian's consent the program requires, while it is missing, refused or withdrawn. */
export function lacksProgramConsent(userId: Operand, programId: Operand): RawBuilder<SqlBool> {
  return lacksConsent(userId, programId);
}

/** The same for one event or session, such as a field trip. It does not ask about the session's program. */
export function lacksEventConsent(userId: Operand, sessionId: Operand): RawBuilder<SqlBool> {
  return lacksConsent(userId, sessionId);
}
