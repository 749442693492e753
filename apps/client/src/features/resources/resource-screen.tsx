import type { Resource } from '@finlit/shared/resources/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { orFromList, useList, useRead } from '#/api/hooks';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { isEmbedded, resourceMaterial } from './public/material';
import { MaterialView } from './public/material-view';

export function ResourceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = orFromList<Resource>(
    useRead('GET /resources/:id', { params: { id } }, { keepOffline: true }),
    useList('GET /resources', {}, { keepOffline: true, enabled: false }),
    id,
  );
  const { data } = query;
  return (
    <Screen title={data?.title ?? 'Resource'} back="/learn?view=resources" fill={data && isEmbedded(data)}>
      <QueryView query={query}>
        {(resource) => <MaterialView material={resourceMaterial(resource)} />}
      </QueryView>
    </Screen>
  );
}
