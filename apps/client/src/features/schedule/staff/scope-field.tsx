import type { SeriesScope } from '@finlit/shared/schedule/kinds';
import type { ReactNode } from 'react';
import { optionsOf } from '#/ui/chips';
import { ChoiceField } from '#/ui/form/choice-fields';
import type { Binding } from '#/ui/form/field';

const scopes = optionsOf<SeriesScope>({ one: 'Only this session', following: 'This and following' });

export function ScopeField(props: Binding<SeriesScope> & { hint?: string }): ReactNode {
  return <ChoiceField {...props} label="This session is part of a series" options={scopes} />;
}
