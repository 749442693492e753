import type { ImportReceipt, ImportReport } from '@finlit/shared/imports/contract';
import { type Outcome, outcomes, rowsShown } from '@finlit/shared/imports/names';
import { formatCount } from '@finlit/shared/text/counts';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '#/ui/button';
import { optionsOf, Segments } from '#/ui/chips';
import { Figure } from '#/ui/figures';
import { Row, Stack } from '#/ui/layout';
import { ListRow } from '#/ui/list';
import { Text } from '#/ui/text';
import { space } from '#/ui/theme';

type Group = Outcome | 'problems';

const groups: Group[] = [...outcomes, 'problems'];
const groupNames: Record<Group, string> = {
  created: 'New',
  updated: 'Changed',
  unchanged: 'Unchanged',
  problems: 'Problems',
};
const sizeOf = (report: ImportReceipt, group: Group): number =>
  group === 'problems' ? report.problems.length : report[group];

export function Totals({ report }: { report: ImportReceipt }): ReactNode {
  const names = { ...groupNames, ...(report.id && { problems: 'Left out' }) };
  return (
    <Row wrap gap="lg" align="flex-start" style={{ columnGap: space.xxl }}>
      {groups.map((group) => (
        <Figure key={group} value={formatCount(sizeOf(report, group))} label={names[group]} />
      ))}
    </Row>
  );
}

interface Line {
  row: number;
  name?: string;
  detail: string;
  warning?: string | null;
}

const firstLines = 10;

/** `total` is more than the lines where the report holds only the first of them. */
function Lines({ lines, total = lines.length }: { lines: Line[]; total?: number }): ReactNode {
  const [limit, setLimit] = useState(firstLines);
  return (
    <Stack>
      <View>
        {lines.slice(0, limit).map(({ row, name, detail, warning }) => (
          <ListRow
            key={row}
            title={name ?? `Row ${row}`}
            detail={detail}
            trailing={
              name && (
                <Text variant="small" color="muted" tabular>
                  Row {row}
                </Text>
              )
            }
          >
            {warning && (
              <Text variant="small" color="warning">
                {warning}
              </Text>
            )}
          </ListRow>
        ))}
      </View>
      {lines.length > limit ? (
        <Row>
          <Button
            kind="secondary"
            compact
            label="Show more rows"
            onPress={() => setLimit(limit + rowsShown)}
          />
        </Row>
      ) : (
        total > lines.length && (
          <Text variant="small" color="muted">
            These are the first {lines.length} of {formatCount(total)}.
          </Text>
        )
      )}
    </Stack>
  );
}

export function ProblemRows({ problems }: Pick<ImportReceipt, 'problems'>): ReactNode {
  return <Lines lines={problems.map(({ row, reason }) => ({ row, detail: reason }))} />;
}

export function PreviewRows({ report }: { report: ImportReport }): ReactNode {
  const filled = (['problems', ...outcomes] as const).filter((group) => sizeOf(report, group) > 0);
  const [asked, setAsked] = useState<Group>();
  const warned = filled[0] === 'problems' ? undefined : report.rows.find(({ warning }) => warning)?.outcome;
  const group = filled.find((each) => each === asked) ?? warned ?? filled[0];
  if (!group) return null;

  return (
    <View>
      <Segments<Group>
        label="Rows"
        options={optionsOf(groupNames, filled)}
        value={group}
        onChange={setAsked}
      />
      {group === 'problems' ? (
        <ProblemRows problems={report.problems} />
      ) : (
        <Lines lines={report.rows.filter(({ outcome }) => outcome === group)} total={report[group]} />
      )}
    </View>
  );
}
