import Joi from 'joi';
import { expect, test } from 'vitest';
import { checkInput } from './check';
import * as field from './fields';

const check = (schema, value) => checkInput(Joi.object({ it: schema }), { it: value });

test.each([
  [field.email(), ' Ana@Example.ORG ', 'ana@example.org'],
  [field.line('Name'), ' Ana Núñez 🌟 ', 'Ana Núñez 🌟'],
  [field.paragraphs('Notes'), 'one\ntwo', 'one\ntwo'],
  [field.clearable(field.link('Link')), '', null],
  [field.clearable(field.link('Link')), '  ', null],
  [field.clearable(field.link('Link')), null, null],
  [field.clearable(field.link('Link')), undefined, undefined],
  [field.clearable(field.wholeNumber('Year', 1, 3000)), '2028', 2028],
  [field.clearable(field.wholeNumber('Year', 1, 3000)), '', null],
])('good input is tidied: %#', (schema, input, expected) => {
  expect(check(schema, input)).toEqual({ ok: true, value: { it: expected } });
});

test.each([
  [field.line('Name').required(), ' ', 'Name is needed.'],
  [field.line('Name'), 'a\u0000b', 'Name has a character that cannot be saved.'],
  [field.line('Name'), 'a\r\nBcc: x', 'Name has a character that cannot be saved.'],
  [field.paragraphs('Notes'), '\ud83d', 'Notes has a character that cannot be saved.'],
  [field.clearable(field.link('Link')), 'javascript:alert(1)', 'Link must be a web address'],
  [field.link('Link'), 'https://bank.example@other.example', 'Link must be a web address'],
  [field.day('Start'), '2027-02-30', 'Start must be a real date.'],
  [field.instant('Start'), '2027-02-03T15:30', 'with its time zone'],
  [field.timeZone(), 'Mars/Olympus', 'Time zone must be a zone'],
])('bad input gets a plain message: %#', (schema, input, message) => {
  expect(check(schema, input)).toEqual({ ok: false, fields: { it: expect.stringContaining(message) } });
});
