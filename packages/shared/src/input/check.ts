import type { ObjectSchema, ValidationOptions } from 'joi';

type Checked<Value> = { ok: true; value: Value } | { ok: false; fields: Record<string, string> };

const missing = '{#label} is needed.';
const preferences: ValidationOptions = {
  abortEarly: false,
  errors: { wrap: { label: false, array: false } },
  messages: {
    'any.required': missing,
    'any.only': '{#label} must be one of the choices.',
    'any.unknown': '{#label} cannot be set here.',
    'string.empty': missing,
    'string.base': '{#label} must be text.',
    'string.max': '{#label} can be at most {#limit} characters.',
    'number.base': '{#label} must be a number.',
    'number.integer': '{#label} must be a whole number.',
    'number.min': '{#label} must be at least {#limit}.',
    'number.max': '{#label} can be at most {#limit}.',
    'boolean.base': '{#label} must be yes or no.',
    'array.min': '{#label}: choose at least {#limit}.',
    'array.max': '{#label}: choose at most {#limit}.',
    'object.base': 'The request must be a JSON object.',
    'object.unknown': '{#label} cannot be set here.',
  },
};

// Compiling the messages costs more than a validation, so it is done once for each schema.
const prepared = new WeakMap<ObjectSchema, ObjectSchema>();

/** The one check behind a form, a request and an imported row. Nested fields are named as `lessons.0.title`. */
export function checkInput<Value>(schema: ObjectSchema<Value>, input: unknown): Checked<Value> {
  const ready = prepared.get(schema) ?? schema.prefs(preferences);
  prepared.set(schema, ready);
  const { value, error } = ready.validate(input);
  if (!error) return { ok: true, value };
  // Reversed, so that the first message for a field is the one that stays.
  const messages = error.details.map(({ path, message }) => [path.join('.'), message]).reverse();
  return { ok: false, fields: Object.fromEntries(messages) };
}
