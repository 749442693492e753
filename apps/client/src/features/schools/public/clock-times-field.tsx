import type { ReactNode } from 'react';
import type { Binding } from '#/ui/form/field';
import { Toggle } from '#/ui/form/toggles';

/** For a change that puts a school's sessions in another time zone. */
export function ClockTimesField({ value = true, ...binding }: Binding<boolean>): ReactNode {
  return (
    <Toggle
      {...binding}
      value={value}
      label="Keep coming sessions' clock times"
      hint={
        value
          ? 'A 3:30 PM class stays at 3:30 PM, in the new time zone.'
          : 'Each class stays at the same moment, so a 3:30 PM class may show as 12:30 PM.'
      }
    />
  );
}
