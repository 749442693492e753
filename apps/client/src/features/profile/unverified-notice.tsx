import type { ReactNode } from 'react';
import { useMe } from '#/api/me';
import { Notice } from '#/ui/status';

/** Tells an unverified person why she sees less. It shows nothing to anyone else. */
export function UnverifiedNotice(): ReactNode {
  const { verified, role } = useMe();
  if (verified) return null;
  const nextStep =
    role === 'student'
      ? 'That usually happens when they answer your registration.'
      : 'They can see that you are waiting.';
  return (
    <Notice title="Staff haven't verified you yet">
      {`To keep students safe, cohort lists, video links and session details stay hidden until they do. ${nextStep}`}
    </Notice>
  );
}
