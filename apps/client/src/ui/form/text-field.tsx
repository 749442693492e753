import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme';
import { type Binding, Field, type Labelled, useInputStyle } from './field';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const keyboards = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email' },
  link: { ...verbatim, inputMode: 'url', placeholder: 'https://' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  /** The text is kept as typed, and the form's schema makes it a number. */
  number: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

interface Props
  extends Labelled,
    Omit<Binding<string>, 'value'>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete'> {
  value: string | number | null | undefined;
  kind?: keyof typeof keyboards;
  /** More than one makes it a box for paragraphs. */
  lines?: number;
}

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  onSubmit,
  kind = 'text',
  lines = 1,
  ...props
}: Props): ReactNode {
  const isBox = lines > 1;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        {...keyboards[kind]}
        {...props}
        aria-label={label}
        aria-invalid={error !== undefined}
        testID={`${label} field`}
        value={String(value ?? '')}
        onChangeText={onChange}
        onSubmitEditing={isBox ? undefined : onSubmit}
        multiline={isBox}
        placeholderTextColor={useColors().muted}
        style={[
          useInputStyle(error),
          isBox && { minHeight: 24 * lines + 16, lineHeight: 24, textAlignVertical: 'top' },
        ]}
      />
    </Field>
  );
}
