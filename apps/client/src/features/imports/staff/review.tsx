import type { ImportReceipt } from '@finlit/shared/imports/contract';
import type { ImportKind } from '@finlit/shared/imports/names';
import { countOf } from '@finlit/shared/text/counts';
import { second } from '@finlit/shared/time/units';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { request } from '#/api/client';
import { describeFailure } from '#/api/failure';
import { Button } from '#/ui/button';
import { Consequences } from '#/ui/consequences';
import { Checkbox } from '#/ui/form/toggles';
import { Columns, Row, Stack } from '#/ui/layout';
import { Section } from '#/ui/list';
import { Notice, ProgressBar } from '#/ui/status';
import { Text } from '#/ui/text';
import { ColumnMatching } from './column-matching';
import { type ChosenFile, type Draft, lacksPlace, toOptions } from './draft';
import { MissingValues } from './missing-values';
import { PreviewRows, Totals } from './preview';
import { useCommit } from './use-commit';

function Progress(): ReactNode {
  const { data } = useQuery({
    queryKey: ['GET /imports/progress'],
    queryFn: () => request('GET /imports/progress'),
    refetchInterval: second / 2,
    // The next import must not start from this one's figure.
    gcTime: 0,
  });
  const progress = data?.progress ?? 0;
  // With several servers, only the one that runs the import knows how far it is.
  const [furthest, setFurthest] = useState(0);
  if (progress > furthest) setFurthest(progress);
  return (
    <Stack gap="sm">
      <ProgressBar label="Import progress" value={furthest} />
      <Text variant="small" color="muted">
        Importing… {Math.round(furthest * 100)}%. Nothing is saved until every row is.
      </Text>
    </Stack>
  );
}

interface Props {
  kind: ImportKind;
  file: ChosenFile;
  onSaved(receipt: ImportReceipt): void;
}

export function Review({ kind, file, onSaved }: Props): ReactNode {
  const route = `POST /imports/${kind}` as const;
  const commit = useCommit(kind, file, onSaved);
  const [draft, setDraft] = useState<Draft>({});
  const [skipProblems, setSkipProblems] = useState(false);
  // Her other answers still hold for a mended file, but its columns may have moved.
  const [chosenAt, setChosenAt] = useState(file.chosenAt);
  if (chosenAt !== file.chosenAt) {
    setChosenAt(file.chosenAt);
    setDraft({ ...draft, matching: undefined });
    setSkipProblems(false);
  }

  const query = toOptions(draft);
  const preview = useQuery({
    queryKey: [route, chosenAt, query],
    queryFn: () => request(route, { query, file: file.bytes }),
    placeholderData: keepPreviousData,
    // Each preview uploads the file again, so it is made only when her answers change.
    staleTime: 'static',
    refetchInterval: false,
    retry: false,
    gcTime: 0,
  });
  const report = preview.data;
  const change = (changes: Draft): void => setDraft((current) => ({ ...current, ...changes }));

  async function save(): Promise<void> {
    try {
      await commit.send({ ...query, skipProblems });
    } catch (error) {
      void preview.refetch();
      throw error;
    }
  }

  if (preview.error) {
    const retry = (): void => {
      setDraft({});
      void preview.refetch();
    };
    return (
      <Notice
        status="danger"
        title="We couldn't check this file"
        action={<Button kind="secondary" compact label="Start again" onPress={retry} needsNetwork />}
      >
        {describeFailure(preview.error)}
      </Notice>
    );
  }
  if (!report)
    return (
      <Text color="muted" role="status">
        Reading the file…
      </Text>
    );

  const { checked, problems, notes, warnings } = report;
  const fineRows = report.created + report.updated + report.unchanged;
  const mendable = problems.length - report.gone;
  const isReady =
    checked && fineRows > 0 && (mendable === 0 || skipProblems) && !lacksPlace(draft) && !preview.isFetching;
  return (
    <Columns shares={[2, 3]}>
      <Stack gap="xl">
        <MissingValues kind={kind} report={report} draft={draft} onChange={change} />
        <ColumnMatching
          report={report}
          onChange={(matching) => change({ matching: { ...draft.matching, ...matching } })}
        />
      </Stack>
      <Section
        title="Preview"
        padded
        action={
          preview.isFetching && (
            <Text variant="small" color="muted" role="status">
              Checking…
            </Text>
          )
        }
      >
        {checked ? (
          <Totals report={report} />
        ) : (
          problems.map(({ reason }) => (
            <Notice key={reason} status="warning">
              {reason}
            </Notice>
          ))
        )}
        {notes.length > 0 && <Notice>{notes.join('\n')}</Notice>}
        {warnings.length > 0 && <Notice status="warning">{warnings.join('\n\n')}</Notice>}
        {(report.consequences.length > 0 || report.peopleTold > 0) && <Consequences preview={report} />}
        {checked && mendable > 0 && fineRows > 0 && (
          <Checkbox
            label={`Leave out ${countOf(mendable, 'problem row')}`}
            hint="Or mend the file, and choose it again."
            value={skipProblems}
            onChange={setSkipProblems}
          />
        )}
        <Row>
          <Button label={`Import ${kind}`} disabled={!isReady} needsNetwork onPress={save} />
        </Row>
        {commit.isSaving && <Progress />}
        {commit.isUnanswered && (
          <Notice status="warning" title="We didn't hear back">
            We're checking whether it was saved, and will show you as soon as it is. You can also import it
            again: nothing is added twice.
          </Notice>
        )}
        {checked && <PreviewRows report={report} />}
      </Section>
    </Columns>
  );
}
