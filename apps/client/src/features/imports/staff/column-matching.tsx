import type { ImportReport } from '@finlit/shared/imports/contract';
import type { Matching } from '@finlit/shared/imports/names';
import { countOf } from '@finlit/shared/text/counts';
import { type ReactNode, useState } from 'react';
import { Button } from '#/ui/button';
import { SelectField } from '#/ui/form/select-field';
import { Row } from '#/ui/layout';
import { Section } from '#/ui/list';
import { Text } from '#/ui/text';

export function ColumnMatching({
  report,
  onChange,
}: {
  report: ImportReport;
  onChange(matching: Matching): void;
}): ReactNode {
  const { columns, fields } = report;
  const [showsAll, setShowsAll] = useState(false);
  const shown = fields.filter(({ column }) => showsAll || column > 0);
  const options = columns.map(({ title, example }, index) => ({
    value: String(index + 1),
    label: title,
    detail: example,
  }));
  const unused = columns
    .filter((_, index) => !fields.some(({ column }) => column === index + 1))
    .map(({ title }) => title);
  const more = unused.length > 6 ? ` and ${countOf(unused.length - 6, 'other')}` : '';

  return (
    <Section title="Columns" padded>
      {shown.map(({ name, label, column }) => (
        <SelectField
          key={name}
          label={`${label} column`}
          hint={columns[column - 1]?.example ? `Such as “${columns[column - 1]?.example}”` : undefined}
          placeholder="None"
          options={options}
          value={column > 0 ? String(column) : null}
          onChange={(value) => onChange({ [name]: Number(value) })}
          otherwise={{ label: 'No column', onPress: () => onChange({ [name]: 0 }) }}
        />
      ))}
      {unused.length > 0 && (
        <Text variant="small" color="muted">
          Never stored: {unused.slice(0, 6).join(', ')}
          {more}.
        </Text>
      )}
      {shown.length < fields.length && (
        <Row>
          <Button kind="secondary" compact label="Match more columns" onPress={() => setShowsAll(true)} />
        </Row>
      )}
    </Section>
  );
}
