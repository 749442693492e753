import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

export interface SliderProps {
  label: string;
  value: number;
  /** The value as it is read out, such as "$50". */
  valueText: string;
  min: number;
  max: number;
  step: number;
  colors: { filled: string; empty: string };
  onChange(value: number): void;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  colors,
  onChange,
}: SliderProps): ReactNode {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.filled}
      maximumTrackTintColor={colors.empty}
      thumbTintColor={colors.filled}
      onValueChange={onChange}
      style={{ height: 44 }}
    />
  );
}
