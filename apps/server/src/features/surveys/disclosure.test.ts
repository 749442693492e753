import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCounts, pooled, releaseTotals } from './disclosure';

const groups = ['q:a', 'q:b', 'q:c'];
const sum = (values) => values.reduce((total, value) => total + value, 0);
const size = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 9 }), fc.integer({ min: 0, max: 24 }));
const options = { seed: 2027, numRuns: 300 };

/** Each way of adding and subtracting the figures that amounts to a count of some of the cells. */
function* derivedGroups(figures: number[][], vector = figures[0]?.map(() => 0) ?? []) {
  const [first, ...rest] = figures;
  if (!first) {
    if (vector.every((weight) => weight === 0 || weight === 1)) yield vector;
    return;
  }
  for (const sign of [-1, 0, 1])
    yield* derivedGroups(
      rest,
      vector.map((weight, cell) => weight + sign * first[cell]),
    );
}

test('no adding or subtracting of released counts gives a group of one to nine people', () => {
  let namedAtSchool = 0;
  let namedInPool = 0;
  // For each school, the people in each group, then those who did not say.
  const surveys = fc.array(fc.tuple(size, size, size, size), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(surveys, (table) => {
      const schools = table.map((row, index) => [
        `s${index}`,
        { asked: sum(row), ...Object.fromEntries(groups.map((group, at) => [group, row[at]])) },
      ]);
      const released = releaseTotals(new Map(schools), [groups]);
      const cells = table.flatMap((row, index) =>
        row.map((people, at) => ({ school: `s${index}`, group: groups[at], people })),
      );
      const count = (vector) => sum(cells.map(({ people }, cell) => people * vector[cell]));

      // The reader is taken to know the method, and so which cells each figure covers.
      const shows = (school, measure) => released.get(school)?.[measure] !== undefined;
      const covers = (owner, measure, { school, group }) => {
        if (measure !== 'asked' && group !== measure) return false;
        if (owner !== pooled) return school === owner;
        return !shows(school, measure) && (shows(school, 'asked') || shows(pooled, 'asked'));
      };
      const figures = [...released].flatMap(([owner, counts]) =>
        Object.entries(counts).map(([measure, total]) => {
          const vector = cells.map((cell) => Number(covers(owner, measure, cell)));
          expect(total).toBe(count(vector));
          if (measure !== 'asked') owner === pooled ? namedInPool++ : namedAtSchool++;
          return vector;
        }),
      );
      const small = [...derivedGroups(figures)].map(count).filter((people) => people > 0 && people < 10);
      expect(small).toEqual([]);
    }),
    options,
  );
  // Hiding everything would also pass.
  expect(Math.min(namedAtSchool, namedInPool)).toBeGreaterThan(20);
});

test('gains are released in separate blocks of ten or more, and leave out fewer than ten', () => {
  fc.assert(
    fc.property(fc.array(size, { maxLength: 12 }), (sizes) => {
      // Each school's score is a bit of its own, so a total tells which schools are in it.
      const schools = sizes.map((paired, index) => [`s${index}`, { paired, rightAfter: 2 ** index }]);
      const blocks = [...releaseTotals(new Map(schools), []).values()];
      let seen = 0;
      for (const { paired, rightAfter } of blocks) {
        expect(sum(sizes.filter((_, index) => rightAfter & (2 ** index)))).toBe(paired);
        expect(paired).toBeGreaterThanOrEqual(10);
        expect(seen & rightAfter).toBe(0);
        seen |= rightAfter;
      }
      expect(sum(sizes) - (blocks.reduce(addCounts, {}).paired ?? 0)).toBeLessThan(10);
    }),
    options,
  );
});

test('a group that is small at every school is named among all of them', () => {
  const school = { asked: 25, 'q:a': 12, 'q:b': 4 };
  const released = releaseTotals(new Map(['x', 'y', 'z'].map((id) => [id, school])), [groups]);
  expect(released.get('x')).toEqual({ asked: 25, 'q:a': 12 });
  expect(released.get(pooled)).toEqual({ 'q:b': 12 });
});
