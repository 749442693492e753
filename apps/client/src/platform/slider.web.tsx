import type { ReactNode } from 'react';
import type { SliderProps } from './slider';

/** The browser's own slider, which already works with a keyboard and a screen reader. index.html draws its thumb. */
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
  const filled = (100 * (value - min)) / (max - min);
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
        appearance: 'none',
        color: colors.filled,
        background: `linear-gradient(to right, currentColor ${filled}%, ${colors.empty} 0) center / 100% 6px no-repeat`,
        cursor: 'pointer',
        touchAction: 'pan-y',
      }}
    />
  );
}
