import type { ReactNode } from 'react';
import { type Loaded, useList } from '#/api/hooks';
import type { Option } from '#/ui/chips';
import { asOptions, SelectField, type SingleSelectProps } from '#/ui/form/select-field';

export function useTermOptions(search: string): Loaded<Option[]> {
  const terms = useList('GET /reports/terms', { query: { search } }, { keepPrevious: true });
  return asOptions(terms, ({ name }) => ({ value: name, label: name }));
}

export function TermField(props: Omit<SingleSelectProps, 'options' | 'label'>): ReactNode {
  const known = props.value ? [{ value: props.value, label: props.value }] : [];
  return (
    <SelectField label="Term" placeholder="Choose a term" known={known} {...props} options={useTermOptions} />
  );
}
