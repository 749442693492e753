import type { CurriculumModule } from '@finlit/shared/learning/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { EmptyState } from '#/ui/empty-state';
import { Row } from '#/ui/layout';
import { IconTile, ListRow, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { Text } from '#/ui/text';
import { space } from '#/ui/theme';
import { describeLesson, lessonGlyphs } from '../public/lesson-row';
import { lessonsIn, useCurriculum } from '../public/queries';
import { ModuleDialog } from './module-dialog';
import { MoveButtons } from './move-buttons';
import { StarterNotice } from './starter-notice';

interface ModuleProps {
  module: CurriculumModule;
  index: number;
  count: number;
  onEdit(): void;
}

function ModuleSection({ module: { id, title, lessons }, index, count, onEdit }: ModuleProps): ReactNode {
  const moveModule = useWrite('POST /modules/:id/move');
  const moveLesson = useWrite('POST /lessons/:id/move');
  return (
    <Section
      title={`${index + 1}. ${title}`}
      action={
        <Row gap="none">
          <Button kind="quiet" iconOnly icon={Pencil} label={`Edit ${title}`} onPress={onEdit} needsNetwork />
          <MoveButtons
            name={`module ${title}`}
            index={index}
            count={count}
            onMove={(direction) => moveModule({ params: { id }, body: { direction } })}
          />
        </Row>
      }
    >
      {lessons.map((lesson, place) => (
        <ListRow
          key={lesson.id}
          title={lesson.title}
          detail={lesson.starter ? `${describeLesson(lesson)} · Model-written` : describeLesson(lesson)}
          leading={<IconTile glyph={lessonGlyphs[lesson.kind]} />}
          href={`/console/curriculum/${lesson.id}`}
          actions={
            <MoveButtons
              name={lesson.title}
              index={place}
              count={lessons.length}
              onMove={(direction) => moveLesson({ params: { id: lesson.id }, body: { direction } })}
            />
          }
        />
      ))}
      <Row style={{ marginLeft: -space.md, paddingTop: space.xs }}>
        <Button
          kind="quiet"
          compact
          icon={Plus}
          label="Add lesson"
          fullLabel={`Add lesson to ${title}`}
          href={`/console/curriculum/new?moduleId=${id}`}
          needsNetwork
        />
      </Row>
    </Section>
  );
}

const aboutStarter =
  'Fourteen five-minute lessons on money and careers, each with questions and a plan. They are model-written, so review them before teaching.';

export function CurriculumScreen(): ReactNode {
  const curriculum = useCurriculum();
  const addStarter = useWrite('POST /curriculum/starter');
  const [editing, setEditing] = useState<{ module?: CurriculumModule }>();
  const lessons = lessonsIn(curriculum.data);
  const hasStarter = lessons.some(({ starter }) => starter);

  async function start(): Promise<void> {
    const added = lessonsIn((await addStarter()).items).length > lessons.length;
    toast(added ? 'Starter lessons added' : 'No starter lesson is missing');
  }

  return (
    <Screen
      title="Curriculum"
      width="wide"
      back="/console"
      actions={<Button icon={Plus} label="Add module" onPress={() => setEditing({})} needsNetwork />}
    >
      {hasStarter && <StarterNotice />}
      <QueryView
        query={curriculum}
        empty={
          <EmptyState
            icon={BookOpen}
            title="Start with a ready-made course"
            message={aboutStarter}
            action={<Button label="Add starter curriculum" onPress={start} needsNetwork />}
          />
        }
      >
        {(modules) => (
          <>
            {modules.map((module, index) => (
              <ModuleSection
                key={module.id}
                module={module}
                index={index}
                count={modules.length}
                onEdit={() => setEditing({ module })}
              />
            ))}
            <Section title="Starter curriculum" padded>
              <Text color="muted">
                {hasStarter
                  ? 'Bring back any starter lesson that was deleted. Your edits stay as they are.'
                  : aboutStarter}
              </Text>
              <Row>
                <Button
                  kind="secondary"
                  label={hasStarter ? 'Restore missing lessons' : 'Add starter curriculum'}
                  onPress={start}
                  needsNetwork
                />
              </Row>
            </Section>
          </>
        )}
      </QueryView>
      {editing && <ModuleDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
