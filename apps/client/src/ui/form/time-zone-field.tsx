import type { ReactNode } from 'react';
import type { Option } from '../chips';
import type { Binding } from './field';
import { SelectField } from './select-field';

const usZones: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'America/Puerto_Rico': 'Atlantic Time',
};

export function timeZoneName(zone: string): string {
  return usZones[zone] ?? zone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

function zoneOptions(current: string | null | undefined): Option[] {
  // Hermes cannot list zones, so a phone offers those of the US and the one already chosen.
  const world = process.env.EXPO_OS === 'web' ? Intl.supportedValuesOf('timeZone') : [];
  const zones = new Set([...Object.keys(usZones), ...(current ? [current] : []), ...world]);
  return [...zones].map((zone) => ({
    value: zone,
    label: timeZoneName(zone),
    detail: usZones[zone] && zone.split('/')[1]?.replace('_', ' '),
  }));
}

export function TimeZoneField({
  label = 'Time zone',
  ...props
}: Binding<string> & { label?: string; hint?: string }): ReactNode {
  return <SelectField {...props} label={label} options={zoneOptions(props.value)} />;
}
