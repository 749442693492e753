import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Slider } from '#/platform/slider';
import { useInputStyle } from '#/ui/form/field';
import { Row } from '#/ui/layout';
import { Text } from '#/ui/text';
import { touchTarget, useColors } from '#/ui/theme';
import type { Dial } from './calculator';

function formatValue({ unit }: Dial, value: number): string {
  if (unit === 'percent') return `${value}%`;
  if (unit === 'count') return String(value);
  return `$${value.toLocaleString('en-US', { minimumFractionDigits: Number.isInteger(value) ? 0 : 2 })}`;
}

/** Null unless the text is a number that the dial can take. */
function readTyped({ unit, min, max }: Dial, text: string): number | null {
  // Some keypads have a comma where the decimal point would be.
  const digits = text.replace(/,(?=\d{1,2}$)/, '.').replace(/[$%,\s]/g, '');
  const shape = unit === 'count' ? /^\d+$/ : /^(\d+\.?\d{0,2}|\.\d{1,2})$/;
  return shape.test(digits) && Number(digits) >= min && Number(digits) <= max ? Number(digits) : null;
}

interface Props {
  dial: Dial;
  value: number;
  onChange(value: number): void;
}

/** A slider to explore with, and a box for an exact number. */
export function DialField({ dial, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const [typed, setTyped] = useState<string | null>(null);
  const error =
    typed && readTyped(dial, typed) === null
      ? `Use a ${dial.unit === 'count' ? 'whole ' : ''}number from ${formatValue(dial, dial.min)} to ${formatValue(dial, dial.max)}.`
      : undefined;

  function type(text: string): void {
    setTyped(text);
    const number = readTyped(dial, text);
    if (number !== null) onChange(number);
  }

  function slide(position: number): void {
    setTyped(null);
    // Phones report steps such as 0.1 with a floating-point tail.
    onChange(Math.round(position * 100) / 100);
  }

  return (
    <View>
      <Row wrap justify="space-between">
        <Text variant="strong">{dial.label}</Text>
        <TextInput
          aria-label={`${dial.label}, exact`}
          aria-invalid={error !== undefined}
          inputMode={dial.unit === 'count' ? 'numeric' : 'decimal'}
          selectTextOnFocus
          maxLength={12}
          maxFontSizeMultiplier={1.3}
          value={typed ?? formatValue(dial, value)}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          style={[
            useInputStyle(error),
            {
              width: 120,
              minHeight: touchTarget,
              textAlign: 'right',
              fontWeight: '800',
              fontVariant: ['tabular-nums'],
            },
          ]}
        />
      </Row>
      <Slider
        label={dial.label}
        min={dial.min}
        max={dial.max}
        step={dial.step}
        value={value}
        valueText={formatValue(dial, value)}
        colors={{ filled: colors.primary, empty: colors.border }}
        onChange={slide}
      />
      {error && (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
