import { expect, test } from 'vitest';
import { mentionsIn, mentionsOf } from './mentions';

function names(name, { aboutName = null, description = 'She shouted at us.' }, isWholeName = false) {
  const hers = mentionsOf({ email: 'office@example.org', names: [name] });
  return mentionsIn({ aboutName, aboutEmail: null, description }, isWholeName).some((key) =>
    hers.includes(key),
  );
}

test.each([
  [
    'Dana Cole',
    [
      'dana cole',
      'COLE, DANA',
      'Ms. Cole',
      'dana',
      'Dayna',
      'Dana Kohl',
      'Dnaa',
      'danacole',
      'D. Cole',
      "Dana's class",
      'office@example.org',
    ],
  ],
  ['Renée O’Brien-Núñez', ['renee', 'Mrs OBrien', "o'brien", 'Nunez', 'Rene']],
  ['Katherine Wu', ['Cathryn', 'Kat', 'Miss Woo']],
  ['Elizabeth Cruz', ['Liz', 'Miss Beth', 'Ms. C', 'mrs e', 'Coach C.']],
  ['Peggy Adams', ['Margaret', 'Ms A']],
  ['Mei He', ['He', 'Ms. He']],
  ['Sam Her', ['Samantha', 'Ms Her']],
  ['Hope Park', ['hope', 'park']],
  ['王小明', ['王小明', '王老师']],
])('%s is named by what is typed for a name', (name, spellings) => {
  expect(spellings.filter((aboutName) => !names(name, { aboutName }))).toEqual([]);
});

test.each([
  [
    'Dana Cole',
    [
      'i think dana should not drive us',
      'It was Ms. Kole.',
      'I was with Dayna',
      'about dayna kohl',
      'in danas car',
      'DANA IS MEAN',
    ],
  ],
  [
    'Hope Park',
    [
      'Hope yelled at me.',
      'hope yelled at me',
      'I told Hope to stop',
      'it was ms park',
      "in hope's car",
      'ask hope park',
      'Hope and I were alone',
    ],
  ],
  ['Jennifer Cruz', ['jenny yelled at me', 'I was with Jen', 'It was Ms. C. She shouted.']],
  ['Will May', ['Will keeps texting me', 'I was with Mr. May', 'I am scared of Will.']],
  ['王小明', ['王小明对我大喊']],
])('%s is named in a description', (name, descriptions) => {
  expect(descriptions.filter((description) => !names(name, { description }))).toEqual([]);
});

test.each([
  [
    'Hope Park',
    ['I hope someone can help.', 'Hope you can help. The park was dark.', 'We wait at the park.'],
  ],
  ['Will May', ['Will you call me? It may happen again, and I will be alone.', 'It began in May.']],
  ['Amy Ho', ['He said not to tell. He keeps texting.', 'I had to miss a class.']],
  ['William Moon', ['I will pay the bill. Man, it was bad.']],
  ['Grace Young', ['He said that I look young.']],
  ['Dana Cole', ['The side door was locked. Call me. It was cold.']],
])('an everyday word does not name %s', (name, descriptions) => {
  expect(descriptions.filter((description) => names(name, { description }))).toEqual([]);
});

test.each(['Priya Raman', 'a volunteer', 'the man at the door'])(
  '"%s" does not name Theresa Cole',
  (aboutName) => {
    expect(names('Theresa Cole', { aboutName })).toBe(false);
  },
);

test("another person's whole name does not name someone who shares a part of it", () => {
  expect(
    ['Maria Chen', 'Maria Lopez', 'Maria Lopes Chen'].map((name) =>
      names(name, { aboutName: 'Maria Lopez' }, true),
    ),
  ).toEqual([false, true, true]);
});

test.each([
  ['Sarah keeps texting me. I am scared of Sarah Kim.', false],
  ['Sarah Jones saw it, and laughed.', true],
  ['The other Sarah saw it, and laughed.', true],
  ['Ms. Sarah saw it, and laughed.', true],
])('in a report about Sarah Kim, "%s" names Sarah Jones: %s', (description, isNamed) => {
  expect(names('Sarah Jones', { aboutName: 'Sarah Kim', description }, true)).toBe(isNamed);
});
