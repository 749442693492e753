import { formatDay } from '@finlit/shared/time/format';
import type { ReactNode } from 'react';
import type { Binding } from '#/ui/form/field';
import { FieldRow } from '#/ui/form/form-parts';
import { SelectField } from '#/ui/form/select-field';
import { TextField } from '#/ui/form/text-field';

const months = Array.from({ length: 12 }, (_, index) => {
  const value = String(index + 1).padStart(2, '0');
  return { value, label: formatDay(`2000-${value}-01`, 'month').replace(' 2000', '') };
});

/** The year is typed freely, so that nothing hints at which answers are accepted. */
export function BirthMonthField({ value, onChange, error, onSubmit }: Binding<string>): ReactNode {
  const [year = '', month = ''] = (value ?? '').split('-');
  return (
    <FieldRow>
      <SelectField
        label="Birth month"
        options={months}
        value={month}
        onChange={(picked) => onChange(`${year}-${picked}`)}
        error={error}
      />
      <TextField
        label="Birth year"
        kind="number"
        value={year}
        onChange={(typed) => onChange(`${typed.replace(/\D/g, '')}-${month}`)}
        onSubmit={onSubmit}
      />
    </FieldRow>
  );
}
