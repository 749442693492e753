import { type PersonInput, personInput } from '@finlit/shared/people/inputs';
import { type Role, roleNames } from '@finlit/shared/people/roles';
import { forUpdate } from '../../../db/dialect';
import { inBatches } from '../../../db/values';
import { badFields } from '../../../http/problem';
import { withdrawIneligible } from '../../enrollment/public';
import type { NewUser, UserUpdate } from '../../people/public';
import { createUsers, updateUsers, verifyPeople } from '../../people/public';
import { findSchool } from '../../schools/public';
import {
  changesTo,
  describeChanges,
  type Entry,
  type Importer,
  inSteps,
  missingColumn,
  type Setting,
} from '../importer';
import { listForInvitation } from '../invitations';
import { fieldsOf } from '../reading/columns';
import type { Row } from '../reading/table';
import { checkRow, oneOf, RowProblem, readId, tidyCase } from '../reading/values';
import { findDestinations, readDestinations } from './destinations';
import { type SchoolClues, schoolFinder } from './known-schools';
import { foreseePlaces, givePlaces, type Member } from './places';

type Input = Omit<PersonInput, 'role' | 'schoolId'> & SchoolClues & { role?: Role };

const rowSchema = personInput.fork('role', (schema) => schema.optional());
const changeable = { ...fieldsOf.people, schoolId: fieldsOf.people.school };
const readRole = oneOf('Role', 'student, volunteer or alumna', {
  student: 'student, students',
  volunteer: 'volunteer, volunteers, mentor',
  alumna: 'alumna, alumnae, alum, alumni, alumnus, graduate',
  staff: 'staff, admin, administrator, coordinator',
});

function readRow({ school, schoolCity, schoolExternalId, ...values }: Row<'people'>['values']): Input {
  const { firstName, lastName } = values;
  const twoNames = [firstName, lastName].filter(Boolean).join(' ');
  // Beside a column of last names alone, "Name" holds the first.
  const oneName =
    lastName && values.name && !values.name.includes(lastName) ? `${values.name} ${lastName}` : values.name;
  const person = checkRow(rowSchema, {
    name: tidyCase((firstName && lastName ? twoNames : (oneName ?? twoNames)) || undefined),
    email: values.email?.replace(/^mailto:|^[^<]*<(?=[^<]+>$)|>$/gi, ''),
    role: readRole(values.role),
    gradYear: values.gradYear?.replace(/^class of |[, ](?=\d{3}$)/gi, ''),
    phone: values.phone,
    employer: values.employer,
  });
  return { ...person, school, schoolCity, schoolExternalId: readId(schoolExternalId) };
}

/** A commit locks the people whom it finds, by id: locking by email would also hold up everyone who signs up meanwhile. */
async function readKnown(
  entries: Entry<Input>[],
  { db, options }: Setting,
): Promise<Map<string, UserUpdate['before']>> {
  const known = new Map<string, UserUpdate['before']>();
  for (const batch of inBatches(entries, 2000)) {
    const found = await db
      .selectFrom('users')
      .select('id')
      .where(
        'email',
        'in',
        batch.map(({ input }) => input.email),
      )
      .execute();
    if (found.length === 0) continue;
    const users = db
      .selectFrom('users')
      .selectAll()
      .where(
        'id',
        'in',
        found.map(({ id }) => id),
      );
    for (const user of await (options.commit ? forUpdate(db, users) : users).execute())
      known.set(user.email, user);
  }
  return known;
}

function chooseRole(asked: Role | undefined, current: Role | undefined): Role {
  if (asked === 'staff')
    throw new RowProblem('An import never grants the staff role. Add staff on the People page.');
  if (asked && current && asked !== current)
    throw new RowProblem(
      `Her role here is ${roleNames[current]}, not ${roleNames[asked]}. Change it on her page first, as an import changes no roles.`,
    );
  const role = current ?? asked;
  if (!role) throw new RowProblem('Role is needed. Fill it in, or choose one for rows that have none.');
  return role;
}

export const peopleImporter: Importer<'people', Input> = {
  lacks: ({ has }, { role }) => [
    !has('email') && missingColumn('email'),
    !has('name') &&
      !(has('firstName') && has('lastName')) &&
      missingColumn('name', 'match both a first and a last name'),
    !has('role') && !role && missingColumn('role', 'choose one role for all rows'),
  ],
  reader: () => readRow,
  identify: ({ email, name }) => ({ key: email, name, by: 'email' }),
  async programsToLock(db, options, entries) {
    const programIds = (await readDestinations(db, options)).map(({ id }) => id);
    // Any of these people may be changing school, and so freeing a seat.
    for (const batch of inBatches(entries, 2000)) {
      const held = await db
        .selectFrom('users')
        .innerJoin('enrollments', 'enrollments.userId', 'users.id')
        .select('programId')
        .distinct()
        .where(
          'email',
          'in',
          batch.map(({ input }) => input.email),
        )
        .where('active', '=', 1)
        .execute();
      programIds.push(...held.map(({ programId }) => programId));
    }
    return programIds;
  },

  async plan(entries, setting) {
    const { db, now, options, findings } = setting;
    if (options.schoolId && !(await findSchool(db, options.schoolId)))
      throw badFields({ schoolId: 'Choose a school from the list.' });
    const destinations = await findDestinations(setting);
    const findSchoolId = await schoolFinder(db, destinations.isAt);
    const known = await readKnown(entries, setting);
    const additions: { member: Member; user: NewUser }[] = [];
    const updates: UserUpdate[] = [];
    const unverified: string[] = [];
    const members: (Member & { hasSignedIn: boolean })[] = [];

    findings.sift(entries, ({ row, input }) => {
      const { name, email, gradYear, phone, employer } = input;
      const before = known.get(email);
      if (before?.role === 'staff')
        return findings.record(row, name, 'unchanged', 'Staff are never changed by an import');
      if (before?.suspendedAt) return findings.record(row, name, 'unchanged', 'Suspended, and stays so');

      const role = chooseRole(input.role ?? options.role, before?.role);
      const schoolId =
        findSchoolId(input, before?.schoolId) ??
        before?.schoolId ??
        options.schoolId ??
        (role === 'volunteer' ? undefined : destinations.onlySchoolId);
      if (role === 'student' && !schoolId)
        throw new RowProblem('A student needs a school. Fill it in, or choose one for rows that have none.');
      const program = destinations.programFor(role, schoolId);

      const details = { name, schoolId, gradYear, phone, employer };
      const result = findings.record(row, name, before ? 'unchanged' : 'created', email);
      const member = {
        id: before?.id ?? `row ${row}`,
        role,
        program,
        result,
        hasSignedIn: Boolean(before?.birthMonth),
      };
      members.push(member);
      if (!before) return additions.push({ member, user: { ...details, email, role, verifiedAt: now } });

      const changes = changesTo(before, details);
      if (Object.keys(changes).length > 0) updates.push({ before, changes });
      if (before.verifiedAt === null) unverified.push(before.id);
      result.details.push(
        ...describeChanges(changes, changeable),
        ...(before.verifiedAt === null ? ['Verified'] : []),
      );
      if (result.details.length > 1) result.outcome = 'updated';
    });

    return {
      foresee: () => foreseePlaces(setting, members),
      async save(work, importId, advance) {
        await inSteps(
          updates,
          (done) => advance(0.1 * done),
          (step) => updateUsers(work, step),
        );
        await verifyPeople(work, unverified);
        work.effects.touch(unverified);
        await withdrawIneligible(
          work,
          updates.filter(({ changes }) => changes.schoolId).map(({ before }) => before.id),
        );
        await inSteps(
          additions,
          (done) => advance(0.1 + 0.5 * done),
          async (step) => {
            const ids = await createUsers(
              work,
              step.map(({ user }) => user),
            );
            for (const [index, { member }] of step.entries()) member.id = ids[index] ?? '';
          },
        );
        await givePlaces(work, setting, members, (done) => advance(0.6 + 0.35 * done));
        await listForInvitation(
          work,
          importId,
          members.filter(({ hasSignedIn }) => !hasSignedIn).map(({ id }) => id),
        );
      },
    };
  },
};
