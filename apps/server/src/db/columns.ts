import type { Updateable } from 'kysely';
import type { Tables } from './tables';

/**
 * For the rest of an input, once the fields that need work have been taken out of it. A field that is added to the
 * input later is then either saved in the column of its name, or a compile error here.
 */
export function asColumns<Table extends keyof Tables, Values extends Updateable<Tables[Table]>>(
  _table: Table,
  values: Values & NoInfer<Record<Exclude<keyof Values, keyof Tables[Table]>, 'is no column'>>,
): Values {
  return values;
}
