import type { PostingInput } from '@finlit/shared/careers/inputs';
import { postingTypeNames } from '@finlit/shared/careers/names';
import { afterHighSchool, firstGrade } from '@finlit/shared/careers/rules';
import type { ReactNode } from 'react';
import { optionsOf } from '#/ui/chips';
import { ChoiceField } from '#/ui/form/choice-fields';
import { DateField } from '#/ui/form/date-field';
import { FieldRow } from '#/ui/form/form-parts';
import { SelectField } from '#/ui/form/select-field';
import { TextField } from '#/ui/form/text-field';
import { Toggle } from '#/ui/form/toggles';
import type { Form } from '#/ui/form/use-form';
import { describePay } from './posting-parts';

export const blankPosting: PostingInput = {
  title: '',
  employer: '',
  location: '',
  type: 'internship',
  deadline: '',
  applyUrl: '',
  description: '',
  paid: null,
  remote: false,
  minGrade: null,
  maxGrade: null,
  minAge: null,
  maxAge: null,
};

const payOptions = [true, false, null].map((paid) => ({
  paid,
  value: String(paid),
  label: describePay({ paid }) ?? 'Not stated',
}));

const gradeOptions = [
  { value: '', label: 'Any' },
  ...Array.from({ length: afterHighSchool - firstGrade }, (_, index) => ({
    value: String(firstGrade + index),
    label: `Grade ${firstGrade + index}`,
  })),
  { value: String(afterHighSchool), label: 'After high school' },
];

export function PostingFields({
  form,
}: {
  form: Pick<Form<PostingInput>, 'field' | 'set' | 'values'>;
}): ReactNode {
  const isRolling = form.values.deadline === null;
  const gradeField = (name: 'minGrade' | 'maxGrade', label: string): ReactNode => (
    <SelectField
      {...form.field(name)}
      value={String(form.values[name] ?? '')}
      label={label}
      options={gradeOptions}
    />
  );
  return (
    <>
      <TextField {...form.field('title')} label="Title" />
      <FieldRow>
        <TextField {...form.field('employer')} label="Employer" />
        <TextField {...form.field('location')} label="Location" />
      </FieldRow>
      <ChoiceField {...form.field('type')} label="Type" options={optionsOf(postingTypeNames)} />
      <TextField {...form.field('applyUrl')} label="Application link" kind="link" />
      <Toggle
        label="Rolling, with no set closing date"
        value={isRolling}
        onChange={(rolling) => form.set('deadline', rolling ? null : '')}
      />
      {!isRolling && (
        <DateField
          {...form.field('deadline')}
          label="Deadline"
          hint="It stays listed through the end of this day."
        />
      )}
      <ChoiceField
        label="Pay"
        options={payOptions}
        value={String(form.values.paid ?? null)}
        onChange={(chosen) => form.set('paid', payOptions.find(({ value }) => value === chosen)?.paid)}
      />
      <Toggle {...form.field('remote')} label="Can be done remotely" />
      <FieldRow>
        {gradeField('minGrade', 'Lowest grade')}
        {gradeField('maxGrade', 'Highest grade')}
      </FieldRow>
      <FieldRow>
        <TextField {...form.field('minAge')} label="Youngest age" kind="number" placeholder="Any" />
        <TextField {...form.field('maxAge')} label="Oldest age" kind="number" placeholder="Any" />
      </FieldRow>
      <TextField
        {...form.field('description')}
        label="Description"
        lines={5}
        hint="Optional. Say what she would do, and what she needs to apply."
      />
    </>
  );
}
