import type { AuditEntry } from '@finlit/shared/audit/contract';
import { router, useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useList } from '#/api/hooks';
import { Button } from '#/ui/button';
import { type Column, DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { Notice } from '#/ui/status';
import { Tap } from '#/ui/tap';
import { Text } from '#/ui/text';
import { touchTarget } from '#/ui/theme';
import { actorOf, whenOf } from './entry-words';

const pages: Partial<Record<NonNullable<AuditEntry['target']>['kind'], string>> = {
  person: '/console/people',
  program: '/console/programs',
  session: '/sessions',
};

function targetCell({ target }: AuditEntry): ReactNode {
  const page = target && pages[target.kind];
  if (!target || !page) return target?.name ?? '';
  return (
    <Tap
      href={`${page}/${target.id}`}
      style={{ minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center' }}
    >
      <Text variant="label" color="primary">
        {target.name}
      </Text>
    </Tap>
  );
}

const columns: Column<AuditEntry>[] = [
  { title: 'About', share: 1.6, cell: targetCell },
  { title: 'By', cell: actorOf },
  { title: 'When', share: 1.2, cell: whenOf },
];

export function AuditScreen(): ReactNode {
  const { search, targetId } = useLocalSearchParams<{ search?: string; targetId?: string }>();
  const entries = useList('GET /audit', { query: { search, targetId } }, { keepPrevious: true });
  const showAll = (): void => router.setParams({ targetId: undefined });
  return (
    <Screen
      title="Audit log"
      subtitle="Every change and export by staff, newest first."
      back="/console"
      width="wide"
    >
      <SearchBox
        label="Search by action or name"
        initial={search}
        onSearch={(text) => router.setParams({ search: text || undefined })}
      />
      {targetId && (
        <Notice action={<Button kind="secondary" compact label="Show everything" onPress={showAll} />}>
          These entries are about one record.
        </Notice>
      )}
      <QueryView
        query={entries}
        empty={
          <EmptyState
            icon={ScrollText}
            title={search ? 'Nothing matches' : 'Nothing is logged yet'}
            message={search ? 'Try fewer words.' : 'Changes that staff make will be listed here.'}
          />
        }
      >
        {(items) => (
          <DataTable
            label="Audit log"
            items={items}
            lead={{ title: 'Action', name: ({ action }) => action, detail: ({ detail }) => detail }}
            columns={columns}
          />
        )}
      </QueryView>
    </Screen>
  );
}
