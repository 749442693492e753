import { type FieldValues, get, set } from 'react-hook-form';

/** A form's values are JSON, and Hermes has no `structuredClone`. */
const copyOf = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

export const isSameValue = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

export function pickFields<Values extends FieldValues>(values: Values, names: string[]): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => names.includes(name)),
  ) as Partial<Values>;
}

/** The values, with the fields at `paths` as they were at the start. */
export function undoFields<Values extends FieldValues>(
  values: Values,
  paths: string[],
  start: object,
): Values {
  const undone = copyOf(values);
  for (const path of paths) set(undone, path, get(start, path));
  return undone;
}

export function editedFields(values: FieldValues, start: FieldValues): string[] {
  return Object.keys({ ...start, ...values }).filter(
    (name) => name !== 'version' && !isSameValue(values[name], start[name]),
  );
}
