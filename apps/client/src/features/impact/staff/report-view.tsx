import type { ImpactReport } from '@finlit/shared/impact/contract';
import { describeScope, headlines, type ReportSection, sections } from '@finlit/shared/impact/sections';
import { countOf, formatCount } from '@finlit/shared/text/counts';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '#/ui/button';
import { BarChart } from '#/ui/charts/bar-chart';
import { BrandPanel, Figure } from '#/ui/figures';
import { Columns, Row, Stack } from '#/ui/layout';
import { ListRow, Section } from '#/ui/list';
import { Text } from '#/ui/text';

const firstBars = 10;
/** The totals get equal columns, each wide enough for the longest. */
const digitWidth = 27;

function Chart({ title, summary, figures, max, empty, definition }: ReportSection): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const bars = showsAll ? figures : figures.slice(0, firstBars);
  const more = `Show all ${formatCount(figures.length)}`;
  return (
    <Section title={title} padded>
      <Stack>
        {summary && <Text variant="strong">{summary}</Text>}
        {bars.length > 0 ? <BarChart title={title} bars={bars} max={max} /> : <Text>{empty}</Text>}
        {bars.length < figures.length && (
          <Row>
            <Button
              kind="secondary"
              compact
              label={more}
              fullLabel={`${more}: ${title}`}
              onPress={() => setShowsAll(true)}
            />
          </Row>
        )}
        <Text variant="small" color="muted">
          {definition}
        </Text>
      </Stack>
    </Section>
  );
}

export function ReportView({ report }: { report: ImpactReport }): ReactNode {
  const totals = headlines(report);
  const longest = Math.max(4, ...totals.map(({ text }) => text.length));
  return (
    <Stack gap="xl">
      <BrandPanel>
        <Text variant="label" color="onBrandMuted">
          {describeScope(report)} · {countOf(report.programs, 'program')}
        </Text>
        <Row wrap role="list" aria-label="Totals" gap="lg" align="flex-start">
          {totals.map(({ label, text }) => (
            <View key={label} role="listitem" style={{ flexGrow: 1, flexBasis: longest * digitWidth }}>
              <Figure onBrand value={text} label={label} />
            </View>
          ))}
        </Row>
      </BrandPanel>
      {sections(report).map((pair) => (
        <Columns key={pair[0].title}>
          {pair.map((section) => (
            <Chart key={section.title} {...section} />
          ))}
        </Columns>
      ))}
      <Section title="How the totals are counted">
        {totals.map(({ label, definition }) => (
          <ListRow key={label} title={label}>
            <Text variant="small" color="muted">
              {definition}
            </Text>
          </ListRow>
        ))}
      </Section>
    </Stack>
  );
}
