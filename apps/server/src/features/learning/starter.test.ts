import { checkInput } from '@finlit/shared/input/check';
import { lessonInput } from '@finlit/shared/learning/inputs';
import { parseMarkdown } from '@finlit/shared/learning/markdown';
import { readingMinutes } from '@finlit/shared/learning/rules';
import { toolIds } from '@finlit/shared/tools/catalog';
import { describe, expect, test } from 'vitest';
import { installDir } from '../../testing/harness';
import { startTestServer } from '../../testing/test-server';
import { loadStarter } from './starter';

const modules = await loadStarter(installDir);
const lessons = modules.flatMap((module) => module.lessons);
const bodyOf = (key) => lessons.find((lesson) => lesson.key === key).body;

const number = String.raw`\$?\d(?:[\d,]*\d)?(?:\.\d+)?%?`;
const sum = new RegExp(`(${number}(?: [×÷+−] ${number})+) = (${number})`, 'g');
const toNumber = (text) => Number(text.replace(/[$,%]/g, '')) / (text.endsWith('%') ? 100 : 1);

function evaluate(expression) {
  const product = (term) =>
    term
      .split(/ (?=[×÷])/)
      .reduce(
        (value, part) =>
          part[0] === '÷' ? value / toNumber(part.slice(2)) : value * toNumber(part.replace('× ', '')),
        1,
      );
  return expression
    .split(/ (?=[+−])/)
    .reduce((total, term) => total + (term[0] === '−' ? -1 : 1) * product(term.replace(/^[+−] /, '')), 0);
}

/** Flesch-Kincaid, with syllables counted as groups of vowels. */
function gradeLevel(markdown) {
  const prose = markdown.replace(/^(\||#|\{\{).*$/gm, '').replace(/\(https:.*?\)/g, '');
  const words = prose.toLowerCase().match(/[a-zé']+/g);
  const syllables = words.reduce(
    (count, word) => count + (word.replace(/e$/, '').match(/[aeiouyé]+/g)?.length ?? 1),
    0,
  );
  return (
    (0.39 * words.length) / prose.match(/[.?!](\s|$|["*])/g).length +
    (11.8 * syllables) / words.length -
    15.59
  );
}

test('there are two lessons for each national topic, and two on careers', () => {
  expect(modules.map(({ title, lessons }) => [title, lessons.length])).toEqual(
    [
      'Earning income',
      'Spending',
      'Saving',
      'Investing',
      'Managing credit',
      'Managing risk',
      'Careers in finance',
    ].map((title) => [title, 2]),
  );
  expect(new Set(lessons.map(({ key }) => key)).size).toBe(14);
});

test('each money tool is placed once', () => {
  const placed = lessons
    .flatMap(({ body }) => parseMarkdown(body))
    .flatMap((block) => (block.kind === 'tool' ? block.id : []));
  expect(placed.sort()).toEqual([...toolIds].sort());
});

describe.each(lessons)('$key', ({ key, ...lesson }) => {
  const { body, facilitatorNotes, questions } = lesson;

  test('can be saved by the editor, and is a short, plain lesson with a plan and checks', () => {
    expect(checkInput(lessonInput, { ...lesson, moduleId: 'module' })).toMatchObject({ ok: true });
    expect([4, 5, 6]).toContain(readingMinutes(body, questions.length));
    expect(gradeLevel(body)).toBeLessThan(9);
    expect(facilitatorNotes).toContain('**Goal:**');
    expect(new Set(questions.map(({ answer }) => answer)).size).toBeGreaterThanOrEqual(3);
  });

  test('has every written sum right, to the cent', () => {
    const text = [body, ...questions.map(({ explanation }) => explanation)].join('\n');
    const sums = [...text.matchAll(sum)];
    expect(sums.length, 'an equals sign that is not in a sum').toBe(text.split(' = ').length - 1);
    for (const [written, expression, result] of sums)
      expect(evaluate(expression), written).toBeCloseTo(toNumber(result), 2);
  });

  test('marks as right the choice that its explanation works out', () => {
    for (const { prompt, choices, answer, explanation } of questions) {
      const result = [...explanation.matchAll(sum)].at(-1)?.[2];
      if (result && choices.every((choice) => /^\$?\d/.test(choice)))
        expect(choices[answer].split(' ')[0], prompt).toBe(result);
    }
  });
});

describe('figures that take more than one line of arithmetic', () => {
  const dollars = (amount, step = 1) => `$${(Math.round(amount / step) * step).toLocaleString('en-US')}`;

  test('a monthly habit from 16 and from 30', () => {
    for (const age of [16, 30]) {
      const months = (65 - age) * 12;
      const total = (50 * ((1 + 0.07 / 12) ** months - 1)) / (0.07 / 12);
      expect(bodyOf('head-start')).toContain(
        `from ${age} | ${dollars(50 * months)} | about ${dollars(total, 1000)} |`,
      );
    }
  });

  test('fees and inflation', () => {
    expect(bodyOf('stocks-bonds-funds')).toContain(
      `7% a year, it grows to about ${dollars(10_000 * 1.07 ** 40, 1000)}`,
    );
    expect(bodyOf('stocks-bonds-funds')).toContain(
      `6%, it grows to about ${dollars(10_000 * 1.06 ** 40, 1000)}`,
    );
    expect(bodyOf('where-to-keep-it')).toContain(`about ${dollars(1000 / 1.03 ** 10)} buys today`);
  });

  test.each([25, 100])('a card paid at %i dollars a month', (payment) => {
    let [balance, interest, months] = [1000, 0, 0];
    for (; balance > 0; months++) {
      interest += balance * 0.02;
      balance = balance * 1.02 - payment;
    }
    expect(bodyOf('credit-cards')).toContain(
      `| $${payment} | ${months} months | about ${dollars(interest, 10)} |`,
    );
  });

  test.each([10, 20])('a student loan over %i years', (years) => {
    const payment = (20_000 * 0.005) / (1 - 1.005 ** (-12 * years));
    expect(bodyOf('borrowing-for-college')).toContain(
      `| ${years} years | about ${dollars(payment)} | about ${dollars(payment * 12 * years, 100)} |`,
    );
  });
});

test('the app starts empty, and pressing again restores what is missing without undoing edits', async () => {
  const staff = await (await startTestServer()).add.person('staff');
  expect((await staff.call('GET /curriculum')).items).toEqual([]);

  await Promise.all([staff.call('POST /curriculum/starter'), staff.call('POST /curriculum/starter')]);
  const { items } = await staff.call('GET /curriculum');
  expect(items.flatMap((module) => module.lessons)).toHaveLength(14);

  const [edited, deleted] = items[0].lessons;
  await staff.call('PATCH /lessons/:id', {
    params: { id: edited.id },
    body: { title: 'Ours', moduleId: items[1].id },
  });
  await staff.call('DELETE /lessons/:id', { params: { id: deleted.id } });
  const again = await staff.call('POST /curriculum/starter');
  expect(again.items).toHaveLength(7);
  expect(again.items[0].lessons.map(({ title }) => title)).toEqual([deleted.title]);
  expect(again.items[1].lessons.at(-1)).toMatchObject({ title: 'Ours', starter: true });
});
