import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import type { Filter } from '#/ui/address';
import { FilterMenu } from '#/ui/filter-bar';
import { programOption, useProgramOptions } from './program-field';

export function ProgramFilter(filter: Filter): ReactNode {
  const id = filter.value ?? '';
  const program = useRead('GET /programs/:id', { params: { id } }, { enabled: id !== '' }).data;
  const name = program && programOption(program).label;
  return <FilterMenu {...filter} label="Program" options={useProgramOptions} chosenName={name} />;
}
