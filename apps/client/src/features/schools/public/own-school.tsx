// Staff can confirm, merge or correct her school while her app is open.

import type { User } from '@finlit/shared/profile/contract';
import { second } from '@finlit/shared/time/units';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef } from 'react';
import { useMe } from '#/api/me';
import { profileKey } from '#/api/saved-queries';
import { Notice } from '#/ui/status';

/** How often her profile is read again while her school waits for staff. */
const waitingPace = 5 * second;

/** For the signed-in shell. Once her school has changed, so has much of what she sees. */
export function useSchoolWatch(me: User | null | undefined): void {
  const queryClient = useQueryClient();
  const isWaiting = me?.schoolUnconfirmed === true;
  const school = me ? `${me.schoolId} ${isWaiting}` : undefined;
  const seen = useRef(school);
  useEffect(() => {
    if (seen.current && school && seen.current !== school) void queryClient.invalidateQueries();
    seen.current = school;
  }, [school, queryClient]);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => void queryClient.refetchQueries({ queryKey: profileKey }), waitingPace);
    return () => clearInterval(timer);
  }, [isWaiting, queryClient]);
}

/** A program that seems to be at another school may mean that her profile is out of date, so it is read again at once. */
export function useProfileCheck(
  ownSchoolId: string | null | undefined,
  shownSchoolId: string | undefined,
): void {
  const queryClient = useQueryClient();
  const doubted = ownSchoolId && ownSchoolId !== shownSchoolId ? shownSchoolId : undefined;
  useEffect(() => {
    if (doubted) void queryClient.refetchQueries({ queryKey: profileKey });
  }, [doubted, queryClient]);
}

/** It shows nothing once her school is on the list. */
export function UnconfirmedSchoolNotice(): ReactNode {
  const { schoolName, schoolUnconfirmed } = useMe();
  if (!schoolUnconfirmed) return null;
  return (
    <Notice title="Your school is waiting to be confirmed">
      {`Program staff will check ${schoolName} against their list, and we'll tell you when they have. Until then it has no programs, but the lessons and money tools are yours to try.`}
    </Notice>
  );
}
