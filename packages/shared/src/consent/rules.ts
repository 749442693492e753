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

/** After a guardian has said no, only staff can ask again, so that a student cannot try another adult. */
export function studentMayAsk(status: ConsentStatus): boolean {
  return status === 'missing' || status === 'requested' || status === 'expired';
}

function mailboxOf(email: string): string {
  const at = email.lastIndexOf('@');
  const name = email.slice(0, at).replace(/\+.*/, '');
  const domain = email.slice(at + 1);
  return /^(gmail|googlemail)\.com$/.test(domain)
    ? `${name.replace(/\./g, '')}@gmail.com`
    : `${name}@${domain}`;
}

/** Sees through the usual aliases: a +tag, and Gmail's dots. */
export function isSameMailbox(one: string, other: string): boolean {
  return mailboxOf(one) === mailboxOf(other);
}
