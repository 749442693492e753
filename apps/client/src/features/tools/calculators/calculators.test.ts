import fc from 'fast-check';
import type { Dial } from '../calculator';
import { calculators } from './list';

function settingsOf({ unit, min, max }: Dial): fc.Arbitrary<number> {
  const parts = unit === 'count' ? 1 : 100;
  const between = fc.integer({ min: min * parts, max: max * parts }).map((value) => value / parts);
  return fc.oneof(fc.constantFrom(min, max), between);
}

test.each(Object.values(calculators).flat())(
  '$name gives a real answer wherever its dials are set',
  ({ dials, work }) => {
    const settings = fc.record(
      Object.fromEntries(Object.entries(dials).map(([name, dial]) => [name, settingsOf(dial)])),
    );
    const answers = fc.property(settings, (values) => {
      const { chart, ...words } = work(values);
      expect(JSON.stringify(words)).not.toMatch(/NaN|Infinity|undefined|\.\d{3}|[\s"]-\d/);
      const amounts =
        'bars' in chart ? chart.bars.map(({ value }) => value) : chart.lines.flatMap((line) => line.values);
      expect(amounts.every(Number.isSafeInteger)).toBe(true);
    });
    fc.assert(answers, { seed: 2027, numRuns: 100 });
  },
);
