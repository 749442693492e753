import type { ReactNode } from 'react';
import type { SliderProps } from './slider';

/** The browser's own slider, which already works with a keyboard and a screen reader. */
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
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      min={min}
      max={max}
      step={step}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{
        width: '100%',
        height: 44,
        margin: 0,
        accentColor: colors.filled,
        cursor: 'pointer',
        touchAction: 'pan-y',
      }}
    />
  );
}
