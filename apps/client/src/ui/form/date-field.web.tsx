import type { CSSProperties, ReactNode } from 'react';
import type { DateFieldProps } from './date-field';
import { Field, useInputStyle } from './field';

export function DateField({
  label,
  hint,
  error,
  value,
  onChange,
  onSubmit,
  mode = 'date',
}: DateFieldProps): ReactNode {
  const { paddingHorizontal, paddingVertical, ...box } = useInputStyle(error);
  const style = {
    ...box,
    paddingInline: paddingHorizontal,
    paddingBlock: paddingVertical,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value)}
        onKeyDown={({ key }) => key === 'Enter' && onSubmit?.()}
        style={style as CSSProperties}
      />
    </Field>
  );
}
