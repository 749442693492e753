import type { Cohort } from '@finlit/shared/programs/contract';
import type { ReactNode } from 'react';
import { type Loaded, useList } from '#/api/hooks';
import type { Option } from '#/ui/chips';
import { asOptions, SelectField, type SingleSelectProps } from '#/ui/form/select-field';

export function cohortOption({ id, name, programTitle, term, schoolName }: Cohort): Option {
  return { value: id, label: `${programTitle} · ${name}`, detail: `${schoolName} · ${term}` };
}

export function useCohortOptions(search: string): Loaded<Option[]> {
  return asOptions(
    useList('GET /cohorts', { query: { search, limit: 25 } }, { keepPrevious: true }),
    cohortOption,
  );
}

/** `GET /cohorts/:id` gives the chosen cohort's school and time zone. */
export function CohortField(
  props: Omit<SingleSelectProps, 'options' | 'label'> & { label?: string },
): ReactNode {
  return (
    <SelectField
      label="Cohort"
      placeholder="Find a cohort"
      emptyHint="There is no cohort yet. Add a program first, and it comes with one."
      {...props}
      options={useCohortOptions}
    />
  );
}
