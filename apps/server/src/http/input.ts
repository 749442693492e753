import { checkInput } from '@finlit/shared/input/check';
import { limits } from '@finlit/shared/limits';
import { formatCount } from '@finlit/shared/text/counts';
import type { ObjectSchema } from 'joi';
import { badFields } from './problem';

/** The schema reports every fault and compares every pair in a list, which a megabyte of tiny values would make last minutes. */
function refuseTooManyValues(input: unknown): void {
  let count = 0;
  for (const [field, value] of Object.entries(input ?? {})) {
    const waiting = [value];
    for (const next of waiting) {
      const inside = typeof next === 'object' && next !== null ? Object.values(next) : [];
      if (++count + inside.length > limits.jsonValues)
        throw badFields({ [field]: `A request can hold at most ${formatCount(limits.jsonValues)} values.` });
      waiting.push(...inside);
    }
  }
}

/** Gives a query or a body as its schema reads it, or throws a problem that names each field at fault. */
export function readInput(schema: ObjectSchema | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  if (typeof input === 'object') refuseTooManyValues(input);
  const result = checkInput(schema, input ?? {});
  if (!result.ok) throw badFields(result.fields);
  return result.value;
}
