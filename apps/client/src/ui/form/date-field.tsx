import { formatDay, formatTime } from '@finlit/shared/time/format';
import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { deviceDay } from '#/platform/time-zone';
import { type Binding, Field, type Labelled } from './field';
import { PickerButton } from './picker-button';

export interface DateFieldProps extends Labelled, Binding<string> {
  /** A date's value is YYYY-MM-DD, and a time's is HH:mm. */
  mode?: 'date' | 'time';
}

const isInline = Platform.OS === 'ios';

// The picker works in UTC, so that the day and the time that she sees are never shifted by the phone's zone.
const modes = {
  date: {
    icon: Calendar,
    display: 'inline',
    toDate: (value?: string | null) => new Date(value || deviceDay()),
    fromDate: (date: Date) => date.toISOString().slice(0, 10),
    inWords: (value: string) => formatDay(value),
  },
  time: {
    icon: Clock,
    display: 'spinner',
    toDate: (value?: string | null) => new Date(`2000-01-01T${value || '15:00'}:00Z`),
    fromDate: (date: Date) => date.toISOString().slice(11, 16),
    inWords: (value: string) => formatTime(`2000-01-01T${value}:00Z`, 'UTC'),
  },
} as const;

export function DateField({ label, hint, error, value, onChange, mode = 'date' }: DateFieldProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { icon, display, toDate, fromDate, inWords } = modes[mode];

  function toggle(): void {
    // iOS reports only changes, so the value that it opens on is taken at once.
    if (isInline && !value) onChange(fromDate(toDate()));
    setOpen(!isOpen);
  }

  // Android's dialog opens again on the old value whenever it is given new handlers, so these two never change.
  const newestOnChange = useRef(onChange);
  useEffect(() => {
    newestOnChange.current = onChange;
  });
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback(
    (_: unknown, date: Date) => {
      if (!isInline || mode === 'date') setOpen(false);
      newestOnChange.current(fromDate(date));
    },
    [mode, fromDate],
  );

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        shown={value ? inWords(value) : undefined}
        error={error}
        icon={icon}
        onPress={toggle}
      />
      {isOpen && (
        <DateTimePicker
          testID={`${label} picker`}
          mode={mode}
          display={isInline ? display : 'default'}
          timeZoneName="UTC"
          value={toDate(value)}
          onValueChange={pick}
          onDismiss={close}
        />
      )}
    </Field>
  );
}
