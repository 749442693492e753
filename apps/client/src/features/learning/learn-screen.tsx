import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { optionsOf, Segments } from '#/ui/chips';
import { Screen } from '#/ui/screen';
import { MarketCard } from '../markets/market-card';
import { ResourceLibrary } from '../resources/resource-library';
import { ToolList } from '../tools/tool-list';
import { CurriculumView } from './curriculum-view';

const views = optionsOf({ lessons: 'Lessons', resources: 'Resources', tools: 'Tools' });

export function LearnScreen(): ReactNode {
  const params = useLocalSearchParams<{ view?: string }>();
  const view = views.find(({ value }) => value === params.view)?.value ?? 'lessons';
  return (
    <Screen title="Learn">
      <Segments
        label="Learn"
        options={views}
        value={view}
        onChange={(name) => router.setParams({ view: name })}
      />
      {view === 'lessons' && <CurriculumView />}
      {view === 'resources' && <ResourceLibrary marketCard={<MarketCard />} />}
      {view === 'tools' && <ToolList />}
    </Screen>
  );
}
