import type { Program } from '@finlit/shared/programs/contract';
import { copyInput } from '@finlit/shared/programs/inputs';
import { countOf } from '@finlit/shared/text/counts';
import { addDays, daysBetween, isDay } from '@finlit/shared/time/days';
import { formatDay } from '@finlit/shared/time/format';
import { type ReactNode, useState } from 'react';
import { useSchoolOptions } from '#/pickers/school-field';
import { reportResults } from '#/ui/bulk';
import { optionsOf } from '#/ui/chips';
import { ChoiceField } from '#/ui/form/choice-fields';
import { DateField } from '#/ui/form/date-field';
import { FieldRow, FormDialog } from '#/ui/form/form-parts';
import { MultiSelectField } from '#/ui/form/select-field';
import { TextField } from '#/ui/form/text-field';
import { Toggle } from '#/ui/form/toggles';
import { useForm } from '#/ui/form/use-form';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';
import { useChange } from '#/ui/use-change';

const reachNames = { same: 'This school', all: 'All schools', some: 'Choose…' };
type Reach = keyof typeof reachNames;

const reachHints: Record<Reach, string | undefined> = {
  same: 'Give the copy its own term and start date.',
  all: 'Schools that already have it in that term are skipped.',
  some: undefined,
};

function ShiftNotice({ from, to }: { from: string; to: string | undefined }): ReactNode {
  const days = to && isDay(to) ? daysBetween(from, to) : 0;
  if (days === 0) return null;
  const keepsWeekdays = days % 7 === 0;
  return (
    <Notice
      status={keepsWeekdays ? 'info' : 'warning'}
      title={`Sessions move ${countOf(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}`}
    >
      {keepsWeekdays
        ? 'They keep their days of the week and their times.'
        : `To keep their days of the week, start on a ${formatDay(from, 'weekday').split(',')[0]}.`}
    </Notice>
  );
}

export function CopyDialog({ program, onClose }: { program: Program; onClose(): void }): ReactNode {
  const { id, title, term, startDate, endDate } = program;
  const copy = useChange('POST /programs/:id/copies');
  const [reach, setReach] = useState<Reach>('same');
  const form = useForm({
    schema: copyInput,
    initial: { title, term, startDate, endDate, registrationOpen: true },
    async onSubmit(body) {
      const result = await copy(
        { params: { id }, body },
        { title: 'Copy this program?', action: 'Copy anyway', cancel: 'Go back' },
      );
      onClose();
      reportResults(result);
    },
  });

  function changeReach(chosen: Reach): void {
    setReach(chosen);
    form.set('allSchools', chosen === 'all');
    form.set('schoolIds', chosen === 'some' ? [] : undefined);
  }
  function changeStart(day: string): void {
    form.set('startDate', day);
    if (isDay(day)) form.set('endDate', addDays(day, daysBetween(startDate, endDate)));
  }

  return (
    <FormDialog title="Copy this program" form={form} submitLabel="Copy program" onClose={onClose}>
      <Text color="muted">
        Each copy gets its cohorts, sessions and resources. Students are not copied. Rooms, video links and
        teachers are kept only at this school.
      </Text>
      <ChoiceField
        label="Copy to"
        options={optionsOf(reachNames)}
        value={reach}
        onChange={changeReach}
        hint={reachHints[reach]}
      />
      {reach === 'some' && (
        <MultiSelectField
          {...form.field('schoolIds')}
          label="Schools"
          placeholder="Find schools"
          options={useSchoolOptions}
        />
      )}
      <FieldRow>
        <TextField {...form.field('title')} label="Title" />
        <TextField {...form.field('term')} label="Term" />
      </FieldRow>
      <FieldRow>
        <DateField {...form.field('startDate')} onChange={changeStart} label="Start date" />
        <DateField {...form.field('endDate')} label="End date" />
      </FieldRow>
      <ShiftNotice from={startDate} to={form.values.startDate} />
      <Toggle {...form.field('registrationOpen')} label="Registration open" />
    </FormDialog>
  );
}
