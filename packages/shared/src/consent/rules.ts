export const linkLifeDays = 14;
/** Emails that a student can have sent for one form. Staff can send more. */
export const requestsPerStudent = 5;

export const consentDecisions = ['signed', 'refused', 'withdrawn'] as const;
export type ConsentDecision = (typeof consentDecisions)[number];

export const consentStatuses = ['missing', 'requested', 'expired', ...consentDecisions] as const;
export type ConsentStatus = (typeof consentStatuses)[number];

export function statusOfConsent(
  consent: { status: 'requested' | ConsentDecision | null; linkExpiresAt: number | null },
  now: number,
): ConsentStatus {
  const hasLapsed = consent.status === 'requested' && (consent.linkExpiresAt ?? 0) <= now;
  return hasLapsed ? 'expired' : (consent.status ?? 'missing');
}
