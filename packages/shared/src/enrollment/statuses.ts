export const enrollmentStatuses = ['pending', 'approved', 'waitlisted', 'declined', 'withdrawn'] as const;
export type EnrollmentStatus = (typeof enrollmentStatuses)[number];

export const statusNames: Record<EnrollmentStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  waitlisted: 'Waitlisted',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};

export function isActive(status: EnrollmentStatus): boolean {
  return status === 'pending' || status === 'approved' || status === 'waitlisted';
}

/** Why a registration should be looked at before the others. */
export const attentionNames = {
  'keeps-seat': 'Holding up a free seat',
  'left-school': 'Now at another school',
};
export type Attention = keyof typeof attentionNames;
