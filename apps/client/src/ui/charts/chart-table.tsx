import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../button';
import { Row } from '../layout';
import { RuledRow } from '../ruled-row';
import { Text } from '../text';

interface Props {
  title: string;
  headings: string[];
  /** Called only while the table is open. The first cell of a row must be its own. */
  rows(): string[][];
}

/** A chart's numbers as a table, behind a button. */
export function ChartTable({ title, headings, rows }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const label = isOpen ? 'Hide the numbers' : 'Show the numbers';
  const line = (cells: string[], isHead: boolean): ReactNode => (
    <RuledRow key={cells[0]} isHeader={isHead}>
      {headings.map((heading, column) => (
        <View key={heading} role={isHead ? 'columnheader' : 'cell'} style={{ flex: 1 }}>
          <Text
            variant={isHead ? 'label' : 'small'}
            tabular
            style={{ textAlign: column === 0 ? 'left' : 'right' }}
          >
            {cells[column]}
          </Text>
        </View>
      ))}
    </RuledRow>
  );
  return (
    <View>
      <Row>
        <Button
          flush="start"
          kind="quiet"
          compact
          icon={Table}
          label={label}
          fullLabel={`${label}: ${title}`}
          onPress={() => setOpen(!isOpen)}
        />
      </Row>
      {isOpen && (
        <View role="table" aria-label={title}>
          {line(headings, true)}
          {rows().map((cells) => line(cells, false))}
        </View>
      )}
    </View>
  );
}
