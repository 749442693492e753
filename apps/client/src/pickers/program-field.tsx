import type { Program } from '@finlit/shared/programs/contract';
import type { ReactNode } from 'react';
import { type Loaded, useList } from '#/api/hooks';
import type { Option } from '#/ui/chips';
import { asOptions, SelectField, type SingleSelectProps } from '#/ui/form/select-field';

/** Many schools run a program of one name, so the label names the school too. */
export function programOption({
  id,
  title,
  term,
  schoolName,
}: Pick<Program, 'id' | 'title' | 'term' | 'schoolName'>): Option {
  return { value: id, label: `${title} · ${schoolName}`, detail: term };
}

export function useProgramOptions(search: string): Loaded<Option[]> {
  return asOptions(
    useList('GET /programs', { query: { search, limit: 25 } }, { keepPrevious: true }),
    programOption,
  );
}

export function ProgramField(
  props: Omit<SingleSelectProps, 'options' | 'label'> & { label?: string },
): ReactNode {
  return <SelectField label="Program" placeholder="Find a program" {...props} options={useProgramOptions} />;
}
