import type { ProgramDetail } from '@finlit/shared/programs/contract';
import { countOf, formatCount } from '@finlit/shared/text/counts';
import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useRead } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { BrandPanel, Figure } from '#/ui/figures';
import { Columns, Row, Stack } from '#/ui/layout';
import { Fact, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { goBack, Screen } from '#/ui/screen';
import { Badge, Notice } from '#/ui/status';
import { useChange } from '#/ui/use-change';
import { availability, formatDates } from '../wording';
import { CohortsSection } from './cohorts-section';
import { CopyDialog } from './copy-dialog';
import { JoinLink } from './join-link';
import { JoinDialog, SameTitleNotice, useSiblings } from './join-programs';
import { EditProgramDialog } from './program-dialogs';
import { StillToDo } from './still-to-do';

interface Props {
  program: ProgramDetail;
}

function Totals({ program }: Props): ReactNode {
  const { id, capacity, seatsLeft, pendingCount, waitlistCount } = program;
  const waiting = pendingCount === 0 && waitlistCount > 0 ? 'waitlisted' : 'pending';
  return (
    <BrandPanel>
      <Row wrap gap="xl" justify="space-between">
        <Row wrap gap="xl" style={{ flexShrink: 1 }}>
          <Figure
            onBrand
            value={formatCount(capacity - seatsLeft)}
            label={`of ${countOf(capacity, 'seat')}`}
          />
          <Figure onBrand value={formatCount(pendingCount)} label="pending" />
          <Figure onBrand value={formatCount(waitlistCount)} label="waitlisted" />
        </Row>
        <Row wrap style={{ flexShrink: 1 }}>
          <Button
            kind="accent"
            label="Registrations"
            fullLabel="Registrations for this program"
            href={`/console/queue?programId=${id}&status=${waiting}`}
          />
          <Button kind="onBrand" label="Sessions" href={`/console/sessions?programId=${id}`} />
          <Button
            kind="onBrand"
            label="Attendance"
            fullLabel="Attendance in this program"
            href={`/console/attendance?programId=${id}&view=all`}
          />
        </Row>
      </Row>
    </BrandPanel>
  );
}

function Details({ program }: Props): ReactNode {
  return (
    <Section title="Details">
      <Fact label="Status">
        <Badge {...availability(program)} />
      </Fact>
      <Fact label="Dates">{formatDates(program)}</Fact>
      <Fact label="Sessions">
        {program.sessionCount === 0 ? 'None yet' : formatCount(program.sessionCount)}
      </Fact>
      {program.description !== '' && <Fact label="About">{program.description}</Fact>}
    </Section>
  );
}

function ArchiveButton({ program: { id, title } }: Props): ReactNode {
  const archive = useChange('DELETE /programs/:id');

  async function press(): Promise<void> {
    const message = "Past attendance is kept for the report. This can't be undone.";
    await archive(
      { params: { id } },
      { title: `Archive ${title}?`, message, action: 'Archive program', destructive: true },
    );
    toast('Program archived');
    goBack('/console/programs');
  }
  return <Button kind="danger" compact label="Archive program" onPress={press} needsNetwork />;
}

function Overview({ program }: Props): ReactNode {
  const siblings = useSiblings(program);
  const [isJoining, setJoining] = useState(false);
  if (program.archived) {
    return (
      <>
        <Notice status="neutral" title="This program is archived">
          It is kept for the record, and can no longer be changed.
        </Notice>
        <Details program={program} />
      </>
    );
  }
  return (
    <>
      <Totals program={program} />
      <SameTitleNotice program={program} siblings={siblings} onJoin={() => setJoining(true)} />
      {!program.ended && <StillToDo program={program} />}
      <Columns shares={[3, 2]}>
        <CohortsSection program={program} />
        <Stack gap="xl">
          {!program.ended && !program.schoolArchived && <JoinLink program={program} />}
          <Details program={program} />
          <Row wrap>
            {siblings.length > 0 && (
              <Button
                kind="secondary"
                compact
                label="Join with another"
                onPress={() => setJoining(true)}
                needsNetwork
              />
            )}
            <ArchiveButton program={program} />
          </Row>
        </Stack>
      </Columns>
      {isJoining && <JoinDialog program={program} siblings={siblings} onClose={() => setJoining(false)} />}
    </>
  );
}

export function ManageProgramScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead('GET /programs/:id', { params: { id } });
  const [dialog, setDialog] = useState<'edit' | 'copy'>();
  const program = query.data;
  const close = (): void => setDialog(undefined);

  const actions = program && !program.archived && (
    <>
      <Button kind="secondary" icon={Copy} needsNetwork label="Copy" onPress={() => setDialog('copy')} />
      <Button kind="secondary" icon={Pencil} needsNetwork label="Edit" onPress={() => setDialog('edit')} />
    </>
  );
  return (
    <Screen
      title={program?.title ?? 'Program'}
      subtitle={program && `${program.schoolName} · ${program.term}`}
      width="wide"
      back="/console/programs"
      actions={actions}
    >
      <QueryView query={query}>{(loaded) => <Overview program={loaded} />}</QueryView>
      {program && dialog === 'edit' && <EditProgramDialog program={program} onClose={close} />}
      {program && dialog === 'copy' && <CopyDialog program={program} onClose={close} />}
    </Screen>
  );
}
