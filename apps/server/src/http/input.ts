import { checkInput } from '@finlit/shared/input/check';
import { limits } from '@finlit/shared/limits';
import type { ObjectSchema } from 'joi';
import { tooManyValues } from './json';
import { badFields } from './problem';

/** Gives a body as its schema reads it, or throws a problem that names each field at fault. */
export function readInput(schema: ObjectSchema | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = checkInput(schema, input ?? {});
  if (!result.ok) throw badFields(result.fields);
  return result.value;
}

export function readQuery(schema: ObjectSchema | undefined, query: unknown): unknown {
  if (schema && Object.values(query ?? {}).flat().length > limits.jsonValues) throw tooManyValues();
  return readInput(schema, query);
}
