// What staff are told before a round closes for good. It gives numbers of people, and nothing that they answered.

import { smallestGroup } from '@finlit/shared/impact/rules';
import type { Survey } from '@finlit/shared/surveys/contract';
import { countOf } from '@finlit/shared/text/counts';
import type { Consequence } from '../../db/effects';
import type { Work } from '../../db/transact';
import type { Sealing } from './totals';

function stateCount({ effects }: Work, consequence: Consequence, count: number): void {
  effects.state(
    consequence,
    Array.from({ length: count }, (_, index) => ({ id: String(index) })),
  );
}

const wait = 'You can wait for more answers.';

const tooFewToPair = (count: number): Consequence => ({
  code: 'too-few-before',
  isWarning: true,
  say: () =>
    `${countOf(count, 'student has', 'students have')} answered. The report needs ${smallestGroup} who answer both rounds, so it would show no gains. ${wait}`,
});
const tooFew = (who: string): Consequence => ({
  code: 'too-few-answers',
  isWarning: true,
  say: () =>
    `${who}. The report needs ${smallestGroup}, so closing now loses these results for good. ${wait}`,
});
const joinReport: Consequence = {
  code: 'joins-report',
  say: (count) => `The results of ${countOf(count, 'person', 'people')} join the impact report.`,
};
const leftOut: Consequence = {
  code: 'left-out-of-report',
  isWarning: true,
  say: (count) =>
    `The results of ${countOf(count, 'person', 'people')} are lost for good, because their schools have under ${smallestGroup} even together. ${wait}`,
};
const yetToFinish: Consequence = {
  code: 'yet-to-answer',
  say: (count) => `${countOf(count, 'student', 'students')} answered the before round, and not this one.`,
};

export function stateEndOfBeforeRound({ effects }: Work, { beforeCount }: Survey): void {
  if (beforeCount < smallestGroup) effects.state(tooFewToPair(beforeCount));
}

export function stateClosing(
  work: Work,
  { audience, beforeCount }: Survey,
  { counted, released }: Sealing,
): void {
  const measure = audience === 'students' ? 'paired' : 'asked';
  const [people, shown] = [counted[measure] ?? 0, released[measure] ?? 0];
  if (shown === 0) {
    const who =
      audience === 'students'
        ? `${countOf(people, 'student has', 'students have')} answered both rounds`
        : `${countOf(people, 'alumna has', 'alumnae have')} answered`;
    work.effects.state(tooFew(who));
  } else {
    stateCount(work, joinReport, shown);
    stateCount(work, leftOut, people - shown);
  }
  if (audience === 'students') stateCount(work, yetToFinish, beforeCount - people);
}
