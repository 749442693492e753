import type { SessionFilters } from '@finlit/shared/schedule/contract';
import { joinDetails } from '@finlit/shared/text/details';
import { formatMoment } from '@finlit/shared/time/format';
import type { ReactNode } from 'react';
import { type Loaded, useList } from '#/api/hooks';
import type { Option } from '#/ui/chips';
import { asOptions, SelectField, type SingleSelectProps } from '#/ui/form/select-field';

/** For staff only. It offers what is coming, unless the filters say otherwise. */
function useSessionOptions(search: string, filters?: SessionFilters): Loaded<Option[]> {
  const sessions = useList(
    'GET /sessions',
    { query: { ...filters, search, limit: 25 } },
    { keepPrevious: true },
  );
  return asOptions(sessions, ({ id, title, startsAt, timeZone, schoolName, cohortName }) => ({
    value: id,
    label: title,
    detail: joinDetails(formatMoment(startsAt, timeZone), schoolName ?? 'Career event', cohortName),
  }));
}

interface Props extends Omit<SingleSelectProps, 'options' | 'label'> {
  label?: string;
  filters?: SessionFilters;
}

export function SessionField({ filters, ...props }: Props): ReactNode {
  const useOptions = (search: string): Loaded<Option[]> => useSessionOptions(search, filters);
  return (
    <SelectField label="Session" placeholder="Find a session or event" {...props} options={useOptions} />
  );
}
