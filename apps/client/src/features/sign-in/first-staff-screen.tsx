import { firstStaffInput } from '@finlit/shared/sign-in/inputs';
import { useQueryClient } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { request } from '#/api/client';
import { profileKey } from '#/api/saved-queries';
import { sessionAtom } from '#/api/session';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { FrontDoor } from '#/ui/front-door';
import { withNext } from './public/next';

export function FirstStaffScreen(): ReactNode {
  const { key = '' } = useLocalSearchParams<{ key?: string }>();
  const queryClient = useQueryClient();
  const form = useForm({
    schema: firstStaffInput,
    initial: { key, name: '' },
    async onSubmit(body) {
      queryClient.setQueryData(profileKey, await request('POST /auth/first-staff', { body }), {
        updatedAt: 1,
      });
      router.replace('/console');
    },
  });
  if (!useAtomValue(sessionAtom)?.signedIn)
    return <Redirect href={withNext('/sign-in', `/setup?key=${key}`)} />;
  return (
    <FrontDoor
      title="Set up your program"
      subtitle="You'll be its first staff member, and can add the others."
    >
      <TextField {...form.field('name')} label="Your name" kind="name" autoFocus />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Open the console" />
    </FrontDoor>
  );
}
