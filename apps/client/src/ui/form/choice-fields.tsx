import type { ReactNode } from 'react';
import { Chip, Chips, type Option } from '../chips';
import { Row } from '../layout';
import { type Binding, Field, type Labelled } from './field';

interface Choices<Value extends string> extends Labelled {
  options: readonly Option<Value>[];
}

/** One of a few. For more than about six, use SelectField. */
export function ChoiceField<Value extends string>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: Choices<Value> & Binding<Value>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function MultiChoiceField<Value extends string>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: Choices<Value> & Binding<Value[]>): ReactNode {
  const chosen = value ?? [];
  const toggle = (one: Value): void =>
    onChange(chosen.includes(one) ? chosen.filter((other) => other !== one) : [...chosen, one]);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            checked={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
