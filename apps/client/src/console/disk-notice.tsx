import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { Notice } from '#/ui/status';

export function DiskNotice(): ReactNode {
  const space = useRead('GET /overview').data?.diskSpace;
  if (space === 'full') {
    return (
      <Notice status="danger" title="The server is out of space">
        Nobody can save or sign in, and no reminders go out. Ask whoever runs your server to free some space.
        Things will then start again by themselves.
      </Notice>
    );
  }
  if (space !== 'low') return null;
  return (
    <Notice status="warning" title="The server is almost out of space">
      Once it's full, nobody can save or sign in. Ask whoever runs your server to free some space.
    </Notice>
  );
}
