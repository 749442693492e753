import type { PeopleFilters } from '@finlit/shared/people/inputs';
import { roleGroupNames } from '@finlit/shared/people/roles';
import { standingNames } from '@finlit/shared/people/standings';
import type { ReactNode } from 'react';
import { SchoolField } from '#/features/schools/school-field';
import { Chips, optionsOf } from '#/ui/chips';
import { Field } from '#/ui/form/field';
import { FieldRow } from '#/ui/form/form-parts';
import { SelectField } from '#/ui/form/select-field';
import { Columns, Stack } from '#/ui/layout';
import { SearchBox } from '#/ui/search-box';

export type Filters = Omit<PeopleFilters, 'gradYear'>;

const roleOptions = [{ value: '', label: 'Everyone' }, ...optionsOf(roleGroupNames)];

interface Props {
  filters: Filters;
  /** The chosen school's name, for when the filter came with the address. */
  schoolName: string | null | undefined;
  onChange(changes: Filters): void;
}

export function PeopleFilterBar({ filters, schoolName, onChange }: Props): ReactNode {
  const { search, role = '', schoolId, standing } = filters;
  return (
    <Stack gap="lg">
      <SearchBox
        label="Search by name or email"
        initial={search}
        onSearch={(text) => onChange({ search: text || undefined })}
      />
      <Columns gap="lg">
        <Field label="Role">
          <Chips
            label="Role"
            options={roleOptions}
            value={role}
            onChange={(next) => onChange({ role: next || undefined })}
          />
        </Field>
        <FieldRow>
          <SelectField
            label="Status"
            placeholder="Any status"
            options={optionsOf(standingNames)}
            value={standing}
            onChange={(next) => onChange({ standing: next })}
            otherwise={{ label: 'Any status', onPress: () => onChange({ standing: undefined }) }}
          />
          <SchoolField
            placeholder="Any school"
            value={schoolId}
            known={schoolId ? [{ value: schoolId, label: schoolName ?? 'One school' }] : []}
            onChange={(next) => onChange({ schoolId: next })}
            otherwise={{ label: 'Any school', onPress: () => onChange({ schoolId: undefined }) }}
          />
        </FieldRow>
      </Columns>
    </Stack>
  );
}
