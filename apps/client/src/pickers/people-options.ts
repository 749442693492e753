import { type Role, roleNames } from '@finlit/shared/people/roles';
import { type Loaded, useList } from '#/api/hooks';
import type { Option } from '#/ui/chips';
import { asOptions } from '#/ui/form/select-field';

/** For staff only. */
export function usePeopleOptions(search: string, roles?: readonly Role[]): Loaded<Option[]> {
  const query = { search, role: roles?.join(','), limit: 25 };
  return asOptions(useList('GET /users', { query }, { keepPrevious: true }), ({ id, name, role, email }) => ({
    value: id,
    label: name,
    detail: `${roleNames[role]} · ${email}`,
  }));
}
