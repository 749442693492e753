import type { LooseCall } from '@finlit/shared/api/request';
import type { CallOf, ReadKey, ResponseOf } from '@finlit/shared/api/types';
import type { Person } from '../model/records';

export const refused = 'refused';

/** One request by one person, and what the model says that it shows. */
export interface View {
  name: string;
  by: Person | null;
  key: ReadKey;
  call: LooseCall;
  expected: unknown;
  shows(answer: never): unknown;
}

interface Expectation<Answer, Shown> {
  /** Null for a visitor who is not signed in. */
  by: Person | null;
  /** Tells it from her other views of the same route. */
  of?: string;
  expected: NoInfer<Shown> | typeof refused;
  shows(answer: Answer): Shown;
}

export function view<Key extends ReadKey, Shown>(
  key: Key,
  { by, of = '', expected, shows, ...call }: Expectation<ResponseOf<Key>, Shown> & CallOf<Key>,
): View {
  return {
    name: `${by?.name ?? 'A visitor'}: ${key} ${of}`.trim(),
    by,
    key,
    call: call as LooseCall,
    expected: by?.suspended ? refused : expected,
    shows,
  };
}

export const everyRow = { limit: 200 };

/** One line of a list. A flag is shown by its name where it is true, and any other value after its name. */
export function line(subject: string, facts: Record<string, unknown> = {}): string {
  const shown = Object.entries(facts)
    .filter(([, value]) => value !== false && value !== null && value !== undefined)
    .map(([name, value]) => (value === true ? name : `${name} ${value}`));
  return [subject, ...shown].join(', ');
}
