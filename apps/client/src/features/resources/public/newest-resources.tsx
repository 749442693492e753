import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { Button } from '#/ui/button';
import { EmptyNote } from '#/ui/empty-state';
import { Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { ResourceRow } from './resource-row';

export const newestResources = { query: { limit: 3 } };

export function NewestResources(): ReactNode {
  const newest = useRead('GET /resources', newestResources, { keepOffline: true });
  return (
    <Section
      title="New resources"
      action={
        <Button
          kind="quiet"
          compact
          label="See all"
          fullLabel="See all resources"
          href="/learn?view=resources"
        />
      }
    >
      <QueryView
        query={{ ...newest, data: newest.data?.items }}
        skeletonRows={3}
        empty={<EmptyNote>Guides and videos will appear here as staff add them.</EmptyNote>}
      >
        {(resources) => resources.map((resource) => <ResourceRow key={resource.id} resource={resource} />)}
      </QueryView>
    </Section>
  );
}
