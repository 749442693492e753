import type { PostingType } from '@finlit/shared/careers/names';
import type { ReactNode } from 'react';
import { Chips, optionsOf } from '#/ui/chips';

const options = optionsOf({ all: 'All', internship: 'Internships', job: 'Jobs' });

export function TypeFilter({
  value,
  onChange,
}: {
  value: PostingType | undefined;
  onChange(type: PostingType | undefined): void;
}): ReactNode {
  return (
    <Chips
      label="Type of posting"
      options={options}
      value={value ?? 'all'}
      onChange={(type) => onChange(type === 'all' ? undefined : type)}
    />
  );
}
