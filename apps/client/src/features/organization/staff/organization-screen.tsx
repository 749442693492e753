import type { Organization } from '@finlit/shared/organization/contract';
import { type OrganizationInput, organizationInput } from '@finlit/shared/organization/inputs';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { FormFailure, SubmitButton, useLeaveGuard } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { TimeZoneField } from '#/ui/form/time-zone-field';
import { type Form, useForm } from '#/ui/form/use-form';
import { Row, Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { NextStep } from './next-step';

function OrganizationForm({ organization }: { organization: Organization }): ReactNode {
  const save = useWrite('PUT /organization');
  // The form stays open after a save, so its next edit starts from the version that the save gave.
  const [version, setVersion] = useState(organization.version);
  const form: Form<OrganizationInput> = useForm({
    schema: organizationInput,
    initial: organization,
    async onSubmit(body) {
      setVersion((await save({ body: { ...body, version: form.isStale ? undefined : version } })).version);
      toast('Organization saved');
    },
  });
  useLeaveGuard(form);
  return (
    <Stack gap="lg" style={{ maxWidth: 480 }}>
      <TextField
        {...form.field('name')}
        label="Name"
        hint="Shown at sign-in, in emails and on certificates."
      />
      <TimeZoneField
        {...form.field('timeZone')}
        hint="New career events and schools start in this zone. Sessions follow their school's."
      />
      <FormFailure form={form} />
      <Row>
        <SubmitButton form={form} label="Save" />
      </Row>
    </Stack>
  );
}

export function OrganizationScreen(): ReactNode {
  return (
    <Screen title="Organization" back="/console" width="wide">
      <QueryView query={useRead('GET /organization')} skeletonRows={2}>
        {(organization) => <OrganizationForm organization={organization} />}
      </QueryView>
      <NextStep after="named" />
    </Screen>
  );
}
