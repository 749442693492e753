import type { ProgramDetail } from '@finlit/shared/programs/contract';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';

/** What a program still lacks before students can use it. */
export function StillToDo({ program }: { program: ProgramDetail }): ReactNode {
  const { id, sessionCount, registrationOpen, schoolArchived } = program;
  const save = useWrite('PATCH /programs/:id');

  async function open(): Promise<void> {
    await save({ params: { id }, body: { registrationOpen: true } });
    toast('Registration is open');
  }

  return (
    <>
      {sessionCount === 0 && (
        <Notice
          title="This program has no sessions yet"
          action={
            <Button
              kind="secondary"
              compact
              label="Plan a series"
              href={`/console/sessions?programId=${id}&add=series`}
              needsNetwork
            />
          }
        />
      )}
      {schoolArchived && (
        <Notice
          status="neutral"
          title="Students can't register while its school is archived"
          action={
            <Button
              kind="secondary"
              compact
              label="See archived schools"
              href="/console/schools?view=archived"
            />
          }
        />
      )}
      {!registrationOpen && !schoolArchived && (
        <Notice
          status="neutral"
          title="Students can't register while registration is closed"
          action={<Button kind="secondary" compact label="Open registration" onPress={open} needsNetwork />}
        />
      )}
    </>
  );
}
