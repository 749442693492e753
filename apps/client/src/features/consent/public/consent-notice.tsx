import type { ConsentScope } from '@finlit/shared/consent/contract';
import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { useMe } from '#/api/me';
import { ConsentState } from './consent-state';

/** A student's or other minor's consent for a program, or for a session and its program. It shows nothing where none is required. */
export function ConsentNotice({ programId, sessionId }: ConsentScope): ReactNode {
  const { role, minor } = useMe();
  const enabled = role === 'student' || (minor && role !== 'staff');
  const { data } = useRead(
    'GET /me/consents',
    { query: { programId, sessionId } },
    { enabled, keepOffline: true },
  );
  // On a session's page, a signature for the whole program is old news.
  return data?.consents
    .filter(({ status, subjectId }) => status !== 'signed' || subjectId === (sessionId ?? programId))
    .map((consent) => <ConsentState key={consent.subjectId} consent={consent} />);
}
