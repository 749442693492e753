import type { BulkResult } from '@finlit/shared/api/endpoint';
import type { StudentConsent } from '@finlit/shared/consent/contract';
import { limits } from '@finlit/shared/limits';
import { type ReactNode, useState } from 'react';
import { useWrite } from '#/api/hooks';
import { BulkBar, BulkResultDialog } from '#/ui/bulk';
import { Button } from '#/ui/button';
import { DataTable } from '#/ui/data-table';
import { Badge } from '#/ui/status';
import { consentColors, consentNames } from './names';

export interface StudentTask {
  task: 'email' | 'paper' | 'history';
  student: StudentConsent;
}

interface Props {
  subjectId: string;
  students: StudentConsent[];
  onOpen(task: StudentTask): void;
}

export function StudentTable({ subjectId, students, onOpen }: Props): ReactNode {
  const [selected, setSelected] = useState<string[]>([]);
  const [result, setResult] = useState<BulkResult | null>(null);
  const remind = useWrite('POST /consent-requirements/:id/reminders');
  const userIds = selected.filter((id) => students.some((student) => student.id === id));

  async function remindSelected(): Promise<void> {
    setResult(
      await remind({ params: { id: subjectId }, body: { userIds: userIds.slice(0, limits.bulkItems) } }),
    );
    setSelected(userIds.slice(limits.bulkItems));
  }

  function actionsFor(student: StudentConsent): ReactNode {
    const button = (task: StudentTask['task'], label: string): ReactNode => (
      <Button
        kind="secondary"
        compact
        label={label}
        fullLabel={`${label} for ${student.name}`}
        onPress={() => onOpen({ task, student })}
        needsNetwork
      />
    );
    return (
      <>
        {student.status === 'signed' ? button('history', 'Signed text') : button('email', 'Email form')}
        {button('paper', 'Paper form')}
      </>
    );
  }

  return (
    <>
      <BulkBar count={userIds.length}>
        <Button compact label="Email guardians again" onPress={remindSelected} needsNetwork />
      </BulkBar>
      <DataTable
        label="Students"
        items={students}
        selection={{ ids: userIds, onChange: setSelected }}
        lead={{
          title: 'Student',
          name: ({ name }) => name,
          onPress: (student) => onOpen({ task: 'history', student }),
        }}
        columns={[
          {
            title: 'Consent',
            cell: ({ status }) => <Badge label={consentNames[status]} status={consentColors[status]} />,
          },
          { title: 'Guardian', share: 2, cell: ({ guardianEmail }) => guardianEmail ?? '' },
        ]}
        actions={{ width: 230, cell: actionsFor }}
      />
      {result && <BulkResultDialog result={result} onClose={() => setResult(null)} />}
    </>
  );
}
