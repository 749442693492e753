import type { EnrollmentStatus } from '@finlit/shared/enrollment/statuses';
import type { Work } from '../../db/transact';
import { notify } from '../notifications/public';

export type News = EnrollmentStatus | 'promoted' | 'removed' | 'moved' | 'cancelled';

const wording: Record<News, [heading: string, body: string]> = {
  pending: ['Pending', 'Program staff reopened your registration and will look at it again.'],
  approved: ['Approved', "You're in! Your sessions will show in your schedule."],
  promoted: ['Approved', "A seat opened up and it's yours. Your sessions will show in your schedule."],
  waitlisted: ['Waitlisted', "You're on the waitlist. We'll tell you as soon as a seat opens for you."],
  declined: ['Declined', "We can't offer you a seat this time. Program staff can tell you more."],
  removed: ['Removed', 'You no longer have a seat in this program. Program staff can tell you more.'],
  withdrawn: ['Withdrawn', 'Your registration has been withdrawn.'],
  moved: ['New cohort', 'Program staff moved you to another cohort. Check your schedule for its sessions.'],
  cancelled: ['Cancelled', 'This program is no longer running. Look for another at your school.'],
};

export function tellStudents(
  work: Work,
  userIds: readonly string[],
  program: { id: string; title: string },
  news: News,
): Promise<void> {
  const [heading, body] = wording[news];
  return notify(work, userIds, {
    kind: 'enrollment',
    title: `${heading}: ${program.title}`,
    body,
    targetType: 'program',
    targetId: program.id,
  });
}
