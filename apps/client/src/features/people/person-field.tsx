import { type Role, roleNames } from '@finlit/shared/people/roles';
import type { ReactNode } from 'react';
import { type Loaded, useList } from '#/api/hooks';
import type { Option } from '#/ui/chips';
import { asOptions, SelectField, type SingleSelectProps } from '#/ui/form/select-field';

/** For staff only. */
export function usePeopleOptions(search: string, roles?: readonly Role[]): Loaded<Option[]> {
  const query = { search, role: roles?.join(','), limit: 25 };
  return asOptions(useList('GET /users', { query }, { keepPrevious: true }), ({ id, name, role, email }) => ({
    value: id,
    label: name,
    detail: `${roleNames[role]} · ${email}`,
  }));
}

interface Props extends Omit<SingleSelectProps, 'options' | 'label'> {
  label?: string;
  roles?: readonly Role[];
}

export function PersonField({ roles, ...props }: Props): ReactNode {
  const useOptions = (search: string): Loaded<Option[]> => usePeopleOptions(search, roles);
  return <SelectField label="Person" placeholder="Find a person" {...props} options={useOptions} />;
}
