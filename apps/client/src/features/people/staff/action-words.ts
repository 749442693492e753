import type { BulkAction } from '@finlit/shared/people/bulk-actions';
import type { User } from '@finlit/shared/profile/contract';
import type { ChangeQuestion } from '#/ui/use-change';

interface Words {
  label: string;
  done: string;
  /** What it always does. The server adds what it does to these people. */
  effect?: string;
  destructive?: boolean;
}

export const actionWords: Record<BulkAction, Words> = {
  verify: { label: 'Verify', done: 'Verified' },
  graduate: {
    label: 'Graduate',
    done: 'Graduated',
  },
  suspend: {
    label: 'Suspend',
    done: 'Account suspended',
    effect:
      'A suspended person is signed out everywhere at once, and is left out of cohort lists. Her seats and records stay. You can restore her later.',
    destructive: true,
  },
  restore: { label: 'Restore', done: 'Account restored' },
  delete: {
    label: 'Delete',
    done: 'Account deleted',
    effect:
      "This erases the profile, enrollments, attendance and certificates. Concerns about a person are kept. It can't be undone.",
    destructive: true,
  },
};

export const appliesTo: Record<BulkAction, (person: User) => boolean> = {
  verify: ({ verified }) => !verified,
  graduate: ({ role }) => role === 'student',
  suspend: ({ suspended }) => !suspended,
  restore: ({ suspended }) => suspended,
  delete: () => true,
};

/** `whom` is a name, or a count such as "3 people". */
export function questionFor(action: BulkAction, whom: string): ChangeQuestion {
  const { label, effect, destructive } = actionWords[action];
  return { title: `${label} ${whom}?`, message: effect, action: label, destructive };
}
