import type { ImportOptions } from '@finlit/shared/imports/inputs';
import { type Matching, writeMatching } from '@finlit/shared/imports/names';

export interface ChosenFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
  /** Tells one choice from the next, as she may mend a file and choose it again. */
  chosenAt: number;
}

export const placeNames = {
  none: 'No program',
  term: "Her school's program",
  program: 'One program',
  cohort: 'One cohort',
};
export type Place = keyof typeof placeNames;

/** What she has said about the file. */
export interface Draft extends Omit<ImportOptions, 'commit' | 'skipProblems' | 'columns'> {
  matching?: Matching;
  place?: Place;
}

export function toOptions({ matching = {}, place: _, ...options }: Draft): ImportOptions {
  return { ...options, columns: writeMatching(matching) };
}

/** She has chosen a kind of place, but not yet which. */
export function lacksPlace({ place = 'none', term, programId, cohortId }: Draft): boolean {
  return place !== 'none' && !term && !programId && !cohortId;
}
