import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { isEmbedded, MaterialView } from './material-view';

export function ResourceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead('GET /resources/:id', { params: { id } }, { keepOffline: true });
  const { data } = query;
  return (
    <Screen title={data?.title ?? 'Resource'} back="/learn?view=resources" fill={data && isEmbedded(data)}>
      <QueryView query={query}>
        {(resource) => (
          <MaterialView material={{ ...resource, owner: 'resources', isPdf: resource.fileType === 'pdf' }} />
        )}
      </QueryView>
    </Screen>
  );
}
