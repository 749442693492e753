import type { ReactNode } from 'react';
import { type Loaded, useList } from '#/api/hooks';
import type { Option } from '#/ui/chips';
import { asOptions, SelectField, type SingleSelectProps } from '#/ui/form/select-field';
import { lessonsIn, useCurriculum } from './queries';

function useLessonOptions(search: string): Loaded<Option[]> {
  const lessons = useList('GET /lessons', { query: { search } }, { keepPrevious: true });
  return asOptions(lessons, ({ id, title, moduleTitle }) => ({
    value: id,
    label: title,
    detail: moduleTitle,
  }));
}

/** Staff's picker. It finds the starting value's name by itself. */
export function LessonField(
  props: Omit<SingleSelectProps, 'options' | 'label'> & { label?: string },
): ReactNode {
  const known = lessonsIn(useCurriculum().data).map(({ id, title }) => ({ value: id, label: title }));
  return (
    <SelectField
      label="Lesson"
      placeholder="Find a lesson"
      known={known}
      {...props}
      options={useLessonOptions}
    />
  );
}
