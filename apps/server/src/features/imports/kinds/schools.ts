import { groupBy } from '@finlit/shared/lists/group-by';
import { type SchoolInput, schoolInput } from '@finlit/shared/schools/inputs';
import { describeZoneChange, withZoneChange } from '../../schedule/public';
import type { SchoolUpdate } from '../../schools/public';
import { createSchools, updateSchools } from '../../schools/public';
import { changesTo, describeChanges, type Importer, inSteps, keyOf, missingColumn } from '../importer';
import { fieldsOf } from '../reading/columns';
import { checkRow, idKey, RowProblem, readId, readTimeZone, tidyCase } from '../reading/values';
import { type KnownSchool, mergedFinder, readSchools } from './known-schools';

type Input = Omit<SchoolInput, 'timeZone'> & { timeZone?: string };

const rowSchema = schoolInput.fork('timeZone', (schema) => schema.optional());
const placeOf = ({ name, city }: Pick<Input, 'name' | 'city'>): string => keyOf(name, city);

export const schoolsImporter: Importer<'schools', Input> = {
  lacks: ({ has }, { city, timeZone }) => [
    !has('name') && missingColumn('name'),
    !has('city') && !city && missingColumn('city', 'give one city for all rows'),
    !has('timeZone') && !timeZone && missingColumn('time zone', 'choose one time zone for all rows'),
  ],

  reader:
    (_, options) =>
    ({ name, city, timeZone, externalId }) =>
      checkRow(rowSchema, {
        name,
        city: tidyCase(city) ?? options.city,
        timeZone: readTimeZone(timeZone),
        externalId: readId(externalId),
      }),

  identify: (input) => ({
    name: input.name,
    ...(input.externalId
      ? { key: idKey(input.externalId), by: 'outside id' }
      : { key: placeOf(input), by: 'name and city' }),
  }),

  async plan(entries, { db, now, options, findings }) {
    const { all, byExternalId, merged } = await readSchools(db);
    const findMerged = mergedFinder(merged);
    const byPlace = groupBy(all, placeOf);
    const claimed = new Set<string>();
    const additions: SchoolInput[] = [];
    const updates: SchoolUpdate[] = [];

    /** A name and a city are not unique, so they never match a school that has another outside id. */
    function findMatches(input: Input): KnownSchool[] {
      const holder = input.externalId && byExternalId.get(idKey(input.externalId));
      if (holder) return [holder];
      const namesakes = (byPlace.get(placeOf(input)) ?? []).filter(
        ({ id, externalId }) => !input.externalId || (!externalId && !claimed.has(id)),
      );
      const live = namesakes.filter(({ archivedAt }) => archivedAt === null);
      const listed = live.filter(({ active }) => active);
      return listed.length > 0 ? listed : (live.length > 0 ? live : namesakes).slice(0, 1);
    }

    /** The row of a school that was merged away neither brings it back nor renames the one that was kept. */
    function findKept(input: Input, match: KnownSchool | undefined): KnownSchool | undefined {
      if (match && placeOf(match) === placeOf(input)) return undefined;
      const kept =
        findMerged.withId(input.externalId ?? '') ??
        findMerged
          .named(input.name)
          .find((old) => placeOf(old) === placeOf(input) && !(old.externalId && input.externalId));
      return match && match.id !== kept?.id ? undefined : kept;
    }

    findings.sift(entries, ({ row, input }) => {
      const [school, rival] = findMatches(input);
      const kept = findKept(input, school);
      if (kept) return findings.record(row, input.name, 'unchanged', `Merged into ${kept.label}`);
      if (!school) {
        const timeZone = input.timeZone ?? options.timeZone;
        if (!timeZone)
          throw new RowProblem('Time zone is needed. Fill it in, or choose one for rows that have none.');
        additions.push({ ...input, timeZone });
        return findings.record(row, input.name, 'created', input.city);
      }
      if (rival && input.externalId)
        throw new RowProblem(
          'Several schools have this name and city. Merge them, or give the right one its outside id.',
        );
      if (rival)
        return findings.record(row, input.name, 'unchanged', 'Several schools have this name and city');
      if (claimed.has(school.id))
        return findings.record(row, input.name, 'unchanged', 'An earlier row is the same school');
      claimed.add(school.id);
      if (school.archivedAt !== null)
        return findings.record(row, input.name, 'unchanged', 'Archived, and stays so');

      const changes = changesTo(school, {
        ...input,
        city: input.city === options.city ? undefined : input.city,
        externalId: school.externalId ? undefined : input.externalId,
      });
      const details = [
        ...describeChanges(school, changes, fieldsOf.schools),
        ...(school.active ? [] : ['Confirmed']),
      ];
      if (details.length > 0) updates.push({ before: school, changes });
      return findings.record(row, input.name, details.length > 0 ? 'updated' : 'unchanged', ...details);
    });

    const rezonedIds = updates.filter(({ changes }) => changes.timeZone).map(({ before }) => before.id);
    findings.notes.push(...(await describeZoneChange(db, rezonedIds, options, now)));

    return {
      async save(work, _, advance) {
        await withZoneChange(work, rezonedIds, options, () => updateSchools(work, updates));
        await inSteps(additions, advance, async (step) =>
          work.effects.touch(await createSchools(work, step)),
        );
        work.effects.touch(updates.map(({ before }) => before.id));
      },
    };
  },
};
