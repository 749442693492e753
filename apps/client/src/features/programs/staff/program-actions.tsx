import type { BulkResult } from '@finlit/shared/api/endpoint';
import type { Program } from '@finlit/shared/programs/contract';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useWrite } from '#/api/hooks';
import { useConfig } from '#/api/me';
import { sendInParts } from '#/api/send-in-parts';
import { BulkBar, BulkResultDialog } from '#/ui/bulk';
import { Button } from '#/ui/button';
import { printPosters } from './poster';

/** What can be done to the programs that are selected in the table. */
export function ProgramActions({ programs }: { programs: Program[] }): ReactNode {
  const config = useConfig().data;
  const send = useWrite('POST /programs/registration');
  const [result, setResult] = useState<BulkResult>();

  async function setOpen(registrationOpen: boolean): Promise<void> {
    setResult(await sendInParts(programs, (ids) => send({ body: { ids, registrationOpen } })));
  }

  return (
    <>
      <BulkBar count={programs.length}>
        <Button
          kind="secondary"
          compact
          label="Open registration"
          onPress={() => setOpen(true)}
          needsNetwork
        />
        <Button
          kind="secondary"
          compact
          label="Close registration"
          onPress={() => setOpen(false)}
          needsNetwork
        />
        {config && (
          <Button
            kind="secondary"
            compact
            icon={Printer}
            label="Print posters"
            onPress={() => printPosters(programs, config)}
          />
        )}
      </BulkBar>
      {result && <BulkResultDialog result={result} onClose={() => setResult(undefined)} />}
    </>
  );
}
