import { checkInput } from '@finlit/shared/input/check';
import type { Description, ObjectSchema } from 'joi';
import { encodeCursor } from '../http/paging';

export const unknownId = '01900000-0000-7000-8000-000000000000';
export const awkwardText = `%_'"\\ ?; -- 😀 \u0301`;

interface Spoiled {
  /** Named as an error names it, such as `marks.0.status`. */
  field: string;
  value: unknown;
  /** The whole input, with that one field changed. */
  input: object;
  /** No field may hold this value. The others pass the schema, and so reach the handler and the database. */
  mustBeRefused: boolean;
}

type Path = (string | number)[];

const neverValid = {
  query: ['a\0b', 'x'.repeat(5000)],
  body: ['a\0b', 'x'.repeat(40_000), 1e21, 'half \ud83d', [[{ wrong: 'type' }]]],
};

const edges = [
  ...[null, '', [], true, false, unknownId, [unknownId], awkwardText, '\u0301'],
  ...['1900-01-01', '2199-12-31', '1900-01', '2099-12', '00:00', '23:59', 'Pacific/Kiritimati'],
  ...[
    '1900-01-01T00:00:00+14:00',
    '2199-12-31T23:59:59.999999-12:00',
    `https://example.org/${'é'.repeat(1980)}`,
  ],
];

const oddCursors = [
  encodeCursor(['\0\ud83d', '😀']),
  encodeCursor([-1e308, '']),
  encodeCursor([0.5, unknownId]),
];

/** The ends of the field's own ranges, and each of its choices. */
function limitsOf({ type, rules = [], allow = [] }: Description): unknown[] {
  const limits = (rules as { args?: { limit?: unknown } }[])
    .map(({ args }) => args?.limit)
    .filter((limit) => typeof limit === 'number');
  // The last letter grows to three characters when it is normalized for search.
  const longest = (length: number): string[] => ['😀'.repeat(length / 2), '한'.repeat(length)];
  return [...allow, ...(type === 'string' ? limits.flatMap(longest) : limits)];
}

/** Every field that the schema declares, and those inside the lists and objects that `value` holds. */
function fieldsOf(schema: Description, value: unknown, path: Path = []): [Path, Description][] {
  if (typeof value !== 'object' || value === null) return [];
  const inside: [string | number, Description][] = schema.items
    ? [[0, schema.items[0]]]
    : Object.entries(schema.keys ?? {});
  return inside.flatMap(([name, field]) => [
    [[...path, name], field],
    ...fieldsOf(field, Reflect.get(value, name), [...path, name]),
  ]);
}

function withValue(input: unknown, [name, ...rest]: Path, value: unknown): unknown {
  if (name === undefined) return value;
  const copy = Array.isArray(input) ? [...input] : { ...(input as object) };
  Reflect.set(copy, name, withValue(Reflect.get(copy, name), rest, value));
  return copy;
}

/** Takes an input that works, and spoils each of its fields in turn, in every way. */
export function spoil(part: 'query' | 'body', schema: ObjectSchema, sound: object = {}): Spoiled[] {
  return fieldsOf(schema.describe(), sound).flatMap(([path, description]) => {
    const field = path.join('.');
    const toSpoiled = (value: unknown, mustBeRefused: boolean): Spoiled => ({
      field,
      value,
      input: withValue(sound, path, value) as object,
      mustBeRefused,
    });
    const odd = field === 'cursor' ? oddCursors : [...new Set([...edges, ...limitsOf(description)])];
    const passing = odd
      .map((value) => toSpoiled(value, false))
      .filter(({ input }) => checkInput(schema, input).ok);
    // Free text takes nearly every edge, and all but the first few and the longest are alike to it.
    const isFreeText = passing.some(({ value }) => value === awkwardText);
    return [
      ...neverValid[part].map((value) => toSpoiled(value, true)),
      ...(isFreeText
        ? passing.filter(({ value }) => !/^(\d+[-:]\d\d\b|Pacific|https)/.test(String(value)))
        : passing),
    ];
  });
}
