import { type Audience, announcementInput, audienceInput } from '@finlit/shared/announcements/inputs';
import { checkInput } from '@finlit/shared/input/check';
import { roleGroupNames, roles } from '@finlit/shared/people/roles';
import { countOf, formatCount } from '@finlit/shared/text/counts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { request } from '#/api/client';
import { ApiFailure } from '#/api/failure';
import { useWrite } from '#/api/hooks';
import { useCohortOptions } from '#/pickers/cohort-field';
import { useProgramOptions } from '#/pickers/program-field';
import { useSchoolOptions } from '#/pickers/school-field';
import { toast } from '#/platform/toast';
import { ask, Declined } from '#/ui/ask';
import { optionsOf } from '#/ui/chips';
import { Figure } from '#/ui/figures';
import { ChoiceField, MultiChoiceField } from '#/ui/form/choice-fields';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { MultiSelectField } from '#/ui/form/select-field';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { Stack } from '#/ui/layout';
import { Section } from '#/ui/list';

const membersOnly = 'Verified members of its cohorts. Not those who are pending or waitlisted.';
const places = {
  schoolIds: {
    label: 'Schools',
    options: useSchoolOptions,
    hint: 'People at a school, and those in its cohorts.',
  },
  programIds: { label: 'Programs', options: useProgramOptions, hint: membersOnly },
  cohortIds: { label: 'Cohorts', options: useCohortOptions, hint: 'Verified members only.' },
};
const placeKinds = Object.keys(places) as (keyof typeof places)[];
const scopeNames = {
  everywhere: 'Everywhere',
  schoolIds: 'Schools',
  programIds: 'Programs',
  cohortIds: 'Cohorts',
};
type Scope = keyof typeof scopeNames;

const countHeads = (body: Audience) => request('POST /announcements/head-count', { body });

function HeadCount({ audience }: { audience: Audience }): ReactNode {
  const count = useQuery({
    queryKey: ['POST /announcements/head-count', audience],
    queryFn: () => countHeads(audience),
    enabled: checkInput(audienceInput, audience).ok,
  }).data?.headCount;
  return (
    <Stack aria-live="polite">
      <Figure
        value={count === undefined ? '–' : formatCount(count)}
        label={`${count === 1 ? 'person' : 'people'} will get this`}
      />
    </Stack>
  );
}

export function Composer({ onSent }: { onSent(): void }): ReactNode {
  const send = useWrite('POST /announcements');
  const form = useForm({
    schema: announcementInput,
    initial: { title: '', body: '', audience: { roles: [...roles] } },
    async onSubmit(body) {
      const { headCount, audienceLabel } = await countHeads(body.audience);
      if (headCount === 0) throw new ApiFailure({ status: 400, detail: 'Nobody is in this audience yet.' });
      const people = countOf(headCount, 'person', 'people');
      const message = `${audienceLabel}. Once it is sent, it can't be changed or taken back.`;
      if (!(await ask({ title: `Send to ${people}?`, message, action: 'Send now', cancel: 'Keep editing' })))
        throw new Declined();
      await send({ body });
      toast(`Sending to ${people}`);
      onSent();
    },
  });
  const scope = placeKinds.find((kind) => form.values.audience?.[kind]) ?? 'everywhere';

  function chooseScope(next: Scope): void {
    if (next === scope) return;
    form.set('audience', {
      roles: form.values.audience?.roles,
      ...(next !== 'everywhere' && { [next]: [] }),
    });
  }

  return (
    <Section title="New announcement" padded>
      <TextField {...form.field('title')} label="Title" />
      <TextField
        {...form.field('body')}
        label="Message"
        lines={5}
        hint="The first lines can show on a lock screen."
      />
      <MultiChoiceField {...form.field('audience.roles')} label="Roles" options={optionsOf(roleGroupNames)} />
      <ChoiceField label="Where" options={optionsOf(scopeNames)} value={scope} onChange={chooseScope} />
      {scope !== 'everywhere' && (
        <MultiSelectField
          key={scope}
          {...places[scope]}
          {...form.field(`audience.${scope}`)}
          placeholder="Choose one or more"
        />
      )}
      <HeadCount audience={{ ...form.values.audience }} />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Send announcement" />
    </Section>
  );
}
