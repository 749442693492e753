import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import type { Filter } from '#/ui/address';
import { FilterMenu } from '#/ui/filter-bar';
import { useSchoolOptions } from './school-field';

export function SchoolFilter(filter: Filter): ReactNode {
  const id = filter.value ?? '';
  const school = useRead('GET /schools/:id', { params: { id } }, { enabled: id !== '' }).data;
  return <FilterMenu {...filter} label="School" options={useSchoolOptions} chosenName={school?.label} />;
}
