import type { ImportReport } from '@finlit/shared/imports/contract';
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
const sizeOf = (report: ImportReport, group: Group): number =>
  group === 'problems' ? report.problems.length : report[group];

export function Totals({ report }: { report: ImportReport }): ReactNode {
  const names = { ...groupNames, ...(report.id && { problems: 'Left out' }) };
  return (
    <Row wrap gap="lg" align="flex-start" style={{ columnGap: space.xxl }}>
      {groups.map((group) => (
        <Figure key={group} value={formatCount(sizeOf(report, group))} label={names[group]} />
      ))}
    </Row>
  );
}

function linesOf(report: ImportReport, group: Group): { row: number; name?: string; detail: string }[] {
  if (group === 'problems') return report.problems.map(({ row, reason }) => ({ row, detail: reason }));
  return report.rows.filter(({ outcome }) => outcome === group);
}

const firstLines = 10;

export function PreviewRows({ report }: { report: ImportReport }): ReactNode {
  const filled = (['problems', ...outcomes] as const).filter((group) => sizeOf(report, group) > 0);
  const [asked, setAsked] = useState<Group>();
  const [limit, setLimit] = useState(firstLines);
  const group = filled.find((each) => each === asked) ?? filled[0];
  if (!group) return null;
  const lines = linesOf(report, group);

  return (
    <Stack>
      <View>
        <Segments<Group>
          label="Rows"
          options={optionsOf(groupNames, filled)}
          value={group}
          onChange={setAsked}
        />
        {lines.slice(0, limit).map(({ row, name, detail }) => (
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
          />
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
        sizeOf(report, group) > lines.length && (
          <Text variant="small" color="muted">
            These are the first {lines.length} of {formatCount(sizeOf(report, group))}.
          </Text>
        )
      )}
    </Stack>
  );
}
