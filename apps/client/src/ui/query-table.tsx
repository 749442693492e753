import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Loaded } from '#/api/hooks';
import { BulkBar } from './bulk';
import { DataTable, type TableProps } from './data-table';
import { EmptyState } from './empty-state';
import { QueryView } from './query-view';
import { space } from './theme';

export interface Selected<Item> {
  selected: Item[];
  /** Unticks them all. */
  clear(): void;
}

interface Props<Item> extends Omit<TableProps<Item>, 'items' | 'selection'> {
  query: Loaded<Item[]>;
  /** Shown when there are no rows, unless a search or a filter is the reason. */
  empty: ReactNode;
  isFiltered: boolean;
  /** Buttons for the ticked rows. Without it, rows have no tick box. */
  bulkActions?(selection: Selected<Item>): ReactNode;
}

const noMatches = (
  <EmptyState icon={SearchX} title="Nothing matches" message="Try fewer words, or clear the filters." />
);

/** A row that leaves the table leaves the selection too, so no action reaches a row that she cannot see. */
function useSelection<Item extends { id: string }>({ data: items = [], more }: Loaded<Item[]>) {
  const [ids, setIds] = useState<string[]>([]);
  const [growingFrom, setGrowingFrom] = useState<number>();
  const ticked = new Set(ids);
  const selected = items.filter(({ id }) => ticked.has(id));

  function onChange(next: string[]): void {
    setGrowingFrom(undefined);
    setIds(next);
  }
  function selectMore(): void {
    setGrowingFrom(items.length);
    more?.load();
  }

  if (selected.length < ticked.size) onChange(selected.map(({ id }) => id));
  else if (growingFrom !== undefined && items.length > growingFrom) onChange(items.map(({ id }) => id));

  const rest = more && selected.length === items.length ? { ...more, load: selectMore } : undefined;
  return { ids, onChange, selected, rest };
}

/** A paged list from the server as a table, with its empty states and its selection. */
export function QueryTable<Item extends { id: string }>({
  query,
  empty,
  isFiltered,
  bulkActions,
  ...table
}: Props<Item>): ReactNode {
  const { selected, rest, ...selection } = useSelection(query);
  // In a browser the bar floats under the rows, so that ticking one moves nothing. It still comes first by keyboard.
  const flexDirection = process.env.EXPO_OS === 'web' ? 'column-reverse' : 'column';
  return (
    <QueryView query={query} empty={isFiltered ? noMatches : empty}>
      {(items) => (
        <View style={{ flexDirection, gap: space.md }}>
          {bulkActions && selected.length > 0 && (
            <BulkBar count={selected.length} rest={rest}>
              {bulkActions({ selected, clear: () => selection.onChange([]) })}
            </BulkBar>
          )}
          <DataTable {...table} items={items} selection={bulkActions && selection} />
        </View>
      )}
    </QueryView>
  );
}
