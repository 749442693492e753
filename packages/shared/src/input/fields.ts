import Joi, {
  type ArraySchema,
  type BooleanSchema,
  type NumberSchema,
  type ObjectSchema,
  type SchemaMap,
  type StringSchema,
} from 'joi';
import { limits } from '../limits';
import { type Role, roles } from '../people/roles';
import { isDay, isTimeZone } from '../time/days';

// Control characters and halves of emoji cannot be stored or shown. Tabs and line breaks suit long text only.
const unfitForOneLine = /[\p{Cc}\p{Cs}]/u;
const unfitForParagraphs = /[^\P{Cc}\t\r\n]|\p{Cs}/u;

/** A rule for each field of an input's type and for no other, so that the two cannot drift apart. */
export type FieldsOf<Input> = Record<keyof Input, Joi.Schema>;

/** Adds a rule with its own message. The message may use `{#label}`. */
export function must(schema: StringSchema, test: (value: string) => boolean, message: string): StringSchema {
  return schema.custom((value: string, helpers) =>
    test(value) ? value : helpers.message({ custom: message }),
  );
}

function cleanText(label: string, max: number, unfit: RegExp): StringSchema {
  const schema = Joi.string().trim().max(max).label(label);
  return must(schema, (value) => !unfit.test(value), '{#label} has a character that cannot be saved.');
}

export function line(label: string, max: number = limits.shortText): StringSchema {
  return cleanText(label, max, unfitForOneLine);
}

export function paragraphs(label: string, max: number = limits.longText): StringSchema {
  return cleanText(label, max, unfitForParagraphs);
}

/** For a field that may be cleared: null and blank text both become null. */
export function clearable(schema: StringSchema | NumberSchema): Joi.AnySchema {
  const isGiven = (_: unknown, { original }: Joi.CustomHelpers): null | undefined =>
    original === undefined ? undefined : null;
  return schema.allow(null).empty(Joi.string().trim().valid('')).default(isGiven);
}

export function id(label: string): StringSchema {
  return line(label, 64);
}

export function ids(label: string, max: number = limits.bulkItems): ArraySchema<string[]> {
  return Joi.array().items(id(label)).unique().max(max).label(label);
}

export function flag(label: string): BooleanSchema {
  return Joi.boolean().label(label);
}

export function wholeNumber(label: string, min: number, max: number): NumberSchema {
  return Joi.number().integer().min(min).max(max).label(label);
}

export function choice<Value extends string>(label: string, values: readonly Value[]): StringSchema<Value> {
  return Joi.string<Value>()
    .valid(...values)
    .label(label);
}

export function roleList(label: string): ArraySchema<Role[]> {
  return Joi.array().items(choice(label, roles)).unique().min(1).label(label);
}

export function email(label = 'Email'): StringSchema {
  // Joi's own lowercase() follows the device's locale, which would change an I on a Turkish phone.
  return line(label, 254)
    .email({ tlds: false })
    .custom((value: string) => value.toLowerCase())
    .messages({ 'string.email': '{#label} should look like name@example.org.' });
}

function isWebLink(value: string): boolean {
  if (!/^https?:\/\/[^\s/\\]\S*$/i.test(value)) return false;
  try {
    return new URL(value).username === '';
  } catch {
    return false;
  }
}

export function link(label: string): StringSchema {
  return must(
    line(label, limits.link),
    isWebLink,
    '{#label} must be a web address that starts with https:// or http://.',
  );
}

export function day(label: string): StringSchema {
  return must(Joi.string().trim().label(label), isDay, '{#label} must be a real date.');
}

export function timeOfDay(label: string): StringSchema {
  const isTime = (value: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
  return must(Joi.string().label(label), isTime, '{#label} must be a time of day.');
}

function isInstant(value: string): boolean {
  // Without an offset, the moment would depend on where the server happens to run.
  const shape = /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
  return shape.test(value) && isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));
}

export function instant(label: string): StringSchema {
  return must(
    Joi.string().label(label),
    isInstant,
    '{#label} must be a date and a time, with its time zone.',
  );
}

export function timeZone(label = 'Time zone'): StringSchema {
  return must(line(label, 64), isTimeZone, '{#label} must be a zone such as America/New_York.');
}

/** The version of the record that an edit started from. With it, a stale edit is refused. */
export const version = wholeNumber('Version', 0, 2_000_000_000);

export const search = line('Search').allow('');

export interface PageQuery {
  limit?: number;
  cursor?: string;
}

export function pageQuery<Filters extends object = object>(
  filters: SchemaMap<Filters> = {},
): ObjectSchema<PageQuery & Filters> {
  return Joi.object({
    limit: wholeNumber('Limit', 1, limits.largestPageSize),
    cursor: line('Cursor', 4000),
    ...filters,
  });
}
