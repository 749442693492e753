import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { curriculumPath, LessonForm } from './lesson-form';
import { StarterNotice } from './starter-notice';

export function LessonEditorScreen(): ReactNode {
  const { id, moduleId } = useLocalSearchParams<{ id: string; moduleId?: string }>();
  const isNew = id === 'new';
  const query = useRead('GET /lessons/:id/draft', { params: { id } }, { enabled: !isNew });
  return (
    <Screen title={isNew ? 'New lesson' : 'Edit lesson'} width="wide" back={curriculumPath}>
      {query.data?.starter && <StarterNotice />}
      {isNew ? (
        <LessonForm moduleId={moduleId} />
      ) : (
        <QueryView query={query}>{(draft) => <LessonForm key={id} draft={draft} />}</QueryView>
      )}
    </Screen>
  );
}
