import { groupBy } from '@finlit/shared/lists/group-by';
import type { Program } from '@finlit/shared/programs/contract';
import type { Survey } from '@finlit/shared/surveys/contract';
import { countOf } from '@finlit/shared/text/counts';
import { toNameKey } from '@finlit/shared/text/search';
import { findTerm, isSameTerm, lockTerms, readTermNames, spellTerm } from '../belonging/terms';
import type { Consequence } from '../db/effects';
import type { Work } from '../db/transact';
import type { Upgrade } from '../db/upgrade';
import { moveProgramsToTerm, selectPrograms, stateNamesakes } from '../features/programs/public';
import { inviteNewcomers, lockSurveysOf, moveSurveysToTerm } from '../features/surveys/public';
import { badFields } from '../http/problem';

const programsMove = (term: string): Consequence => ({
  code: 'term-renamed',
  say: (count) =>
    `${countOf(count, 'program is', 'programs are')} now in “${term}”, in lists, on certificates and in the report.`,
});
const termsJoin = (term: string): Consequence => ({
  code: 'terms-joined',
  isWarning: true,
  say: () => `“${term}” is already a term. The two become one, and can't be split again.`,
});
const spellingIsKept = (term: string): Consequence => ({
  code: 'term-spelling-kept',
  say: () =>
    `Other programs spell this term “${term}”, so this one does too. To change that, rename the term.`,
});
const surveyFollows: Consequence = {
  code: 'survey-follows',
  say: (count) => `${countOf(count, 'survey goes', 'surveys go')} along, with any answers.`,
};
const severalSurveys: Consequence = {
  code: 'several-surveys',
  isWarning: true,
  say: (count) =>
    `The term will have ${countOf(count, 'survey')}, and the report adds up their results. A student who began one is asked only that one. Anyone who had answered both counts twice.`,
};
const gainsSurvey: Consequence = {
  code: 'gains-survey',
  say: () => "Students who come into the term are asked its survey's remaining rounds.",
};
const leavesSurvey: Consequence = {
  code: 'leaves-survey',
  isWarning: true,
  say: () =>
    "The old term's survey stays there with its answers, and this program's students are no longer asked it. To fix a spelling everywhere, rename the term instead.",
};

const byTitle = (surveys: readonly Survey[]) => surveys.map(({ title }) => ({ detail: title }));
const isUnfinished = ({ stage }: Survey): boolean => stage !== 'closed';

/** For when programs come into a term, bringing any surveys of their own. */
async function enterTerm(work: Work, term: string, brought: readonly Survey[]): Promise<void> {
  const all = [...(await lockSurveysOf(work, term)), ...brought];
  await moveSurveysToTerm(work, brought, term);
  work.effects.state(surveyFollows, byTitle(brought));
  if (brought.length > 0 && all.length > brought.length)
    work.effects.state(
      severalSurveys,
      all.map(({ title, term: oldTerm }) => ({ detail: `${title} (${oldTerm})` })),
    );
  else if (brought.length === 0) work.effects.state(gainsSurvey, byTitle(all.filter(isUnfinished)));
  await inviteNewcomers(work, all);
}

async function respell(work: Work, from: string, term: string): Promise<void> {
  await moveProgramsToTerm(work, from, term);
  await moveSurveysToTerm(work, await lockSurveysOf(work, from), term);
}

/** Renames a term everywhere. Given the name of another term, it joins that one. Gives the name that it ends with. */
export async function renameTerm(work: Work, typed: string, newName: string): Promise<string> {
  await lockTerms(work);
  const from = await findTerm(work.tx, typed);
  if (from === undefined) throw badFields({ term: 'Choose a term from the list.' });
  const joined = isSameTerm(from, newName) ? undefined : await findTerm(work.tx, newName);
  const term = joined ?? newName;
  if (term === from) return term;

  if (joined) work.effects.state(termsJoin(joined));
  const moved = await selectPrograms(work.tx)
    .where('term', '=', from)
    .orderBy('schools.searchText')
    .execute();
  const ids = await moveProgramsToTerm(work, from, term);
  work.effects.state(
    programsMove(term),
    moved.map(({ id, title, schoolName }) => ({ id, detail: `${title} at ${schoolName}` })),
  );
  await enterTerm(work, term, await lockSurveysOf(work, from));
  if (joined) await stateNamesakes(work, { term }, ids);
  return term;
}

/**
 * For a program that is about to be given another term. Gives the spelling to store. A survey follows the last program
 * that it could ask or, once closed, the last program that its results could be about.
 */
export async function prepareTermChange(work: Work, program: Program, typed: string): Promise<string> {
  const others = await work.tx
    .selectFrom('programs')
    .select('archivedAt')
    .where('term', '=', program.term)
    .where('id', '!=', program.id)
    .execute();
  const isLastLive = others.every(({ archivedAt }) => archivedAt !== null);
  const surveys = await lockSurveysOf(work, program.term);

  if (isSameTerm(program.term, typed)) {
    if (!isLastLive) {
      work.effects.state(spellingIsKept(program.term));
      return program.term;
    }
    work.effects.state(surveyFollows, byTitle(surveys));
    await respell(work, program.term, typed);
    return typed;
  }

  const term = await spellTerm(work.tx, typed);
  const following = surveys.filter((survey) => (isUnfinished(survey) ? isLastLive : others.length === 0));
  const left = surveys.filter((survey) => survey.stage !== 'draft' && !following.includes(survey));
  work.effects.state(leavesSurvey, byTitle(left));
  await enterTerm(work, term, following);
  return term;
}

/** 1.0.0 stored each term as it was typed. The spelling that most programs have is kept, or of those the oldest. */
export const upgradeOfTermSpellings: Upgrade = {
  id: 'one-spelling-of-each-term',
  async step(work) {
    const terms = groupBy(await readTermNames(work.tx), toNameKey);
    const spellings = [...terms.values()].find((names) => names.length > 1);
    if (!spellings) return null;
    const { term } = (await work.tx
      .selectFrom('programs')
      .select('term')
      .where('term', 'in', spellings)
      .groupBy('term')
      .orderBy(({ fn }) => fn.countAll(), 'desc')
      .orderBy(({ fn }) => fn.min('id'))
      .executeTakeFirst()) ?? { term: spellings[0] ?? '' };
    for (const from of spellings.filter((name) => name !== term)) await respell(work, from, term);
    return '';
  },
};
