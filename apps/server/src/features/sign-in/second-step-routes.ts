import type { SecondStep, SignIn } from '@finlit/shared/sign-in/contract';
import { countOf } from '@finlit/shared/text/counts';
import { everywhereOnly } from '../../belonging/reach';
import { insertUnlessPresent } from '../../db/dialect';
import { asPeople, type Consequence } from '../../db/effects';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { type Member, only, staff, staffAtSecondStep } from '../../http/access';
import { conflict } from '../../http/problem';
import { type RouteRequest, route } from '../../http/route';
import { notify } from '../notifications/public';
import { listSignIns } from './own-sign-ins';
import {
  notePass,
  removeSecondStep,
  renewRecoveryCodes,
  startSetUp,
  tellOfSecondStep,
  turnOn,
  useUpCode,
  wrongAppCode,
} from './second-step';
import { readSecondStepFacts } from './second-step-gate';
import { endSignIn } from './service';

async function readSecondStep(db: Database, { viewer, caller }: Member): Promise<SecondStep> {
  const step = db.selectFrom('secondSteps').select('recoveryHashes').where('userId', '=', viewer.id);
  const recoveryHashes: string[] = JSON.parse((await step.executeTakeFirst())?.recoveryHashes ?? '[]');
  const facts = await readSecondStepFacts(db, viewer.id, caller.signInHash);
  return { ...facts, recoveryCodesLeft: recoveryHashes.length };
}

type CodeRequest = Member &
  Pick<RouteRequest<'POST /auth/second-step'>, 'body' | 'writeStep' | 'noteForAudit'>;

/** Runs `task` if the code is right. A wrong one is counted and audited, and only then refused. */
async function withCode<Result>(
  { viewer, body, writeStep, noteForAudit }: CodeRequest,
  task: (work: Work) => Promise<Result>,
): Promise<Result> {
  const done = await writeStep(
    async (work) => {
      if (await useUpCode(work, viewer.id, body.code)) return { result: await task(work) };
      noteForAudit('refused: wrong code');
      return null;
    },
    { targetId: viewer.id },
  );
  if (!done) throw wrongAppCode();
  return done.result;
}

/** A sign-in that never took the step may be a stranger's, and would be let through once there is none. */
async function endThoseWaiting(work: Work, { viewer, caller }: Member, signIns: SignIn[]): Promise<void> {
  const passes = await work.tx
    .selectFrom('secondStepPasses')
    .select('signInHash')
    .where('userId', '=', viewer.id)
    .execute();
  const waiting = signIns.filter(({ id }) => !passes.some(({ signInHash }) => signInHash === id));
  for (const { id } of waiting) await endSignIn(work, { ...caller, signInHash: id });
}

const mustSetUp: Consequence = {
  code: 'must-set-up-second-step',
  isWarning: true,
  say: (count) =>
    `${countOf(count, 'staff member has', 'staff members have')} to set up an authenticator app before doing anything else.`,
};

async function requireOfStaff(work: Work, member: Member): Promise<void> {
  const { tx } = work;
  if (!(await readSecondStep(tx, member)).isOn) throw conflict('Turn on your own second step first.');
  if (!(await insertUnlessPresent(tx, tx.insertInto('secondStepRules').values({ role: 'staff' })))) return;
  const lacking = await tx
    .selectFrom('users')
    .leftJoin('secondSteps', 'secondSteps.userId', 'users.id')
    .select('users.id')
    .where('users.role', '=', 'staff')
    .where('turnedOnAt', 'is', null)
    .execute();
  const ids = lacking.map(({ id }) => id);
  work.effects.state(mustSetUp, asPeople(ids));
  await notify(work, ids, {
    kind: 'essential',
    title: 'Staff now need a second step',
    body: 'Open the app to set up an authenticator app. It takes about two minutes.',
    targetType: 'profile',
    targetId: 'me',
  });
}

// Keys and recovery codes are answered from `writeStep`, which keeps nothing for a retry.
export const secondStepRoutes = [
  route('GET /me/second-step', {
    access: staffAtSecondStep,
    handle: ({ db }, member) => readSecondStep(db, member),
  }),

  route('POST /auth/second-step', {
    access: staffAtSecondStep,
    handle: (_, request) => withCode(request, (work) => notePass(work, request)),
  }),

  route('POST /me/second-step/key', {
    access: staffAtSecondStep,
    handle: (_, request) =>
      request.writeStep((work) => startSetUp(work, request), { targetId: request.viewer.id }),
  }),

  route('POST /me/second-step/on', {
    access: staffAtSecondStep,
    handle: (_, request) =>
      request.writeStep(async (work) => ({ recoveryCodes: await turnOn(work, request, request.body.code) }), {
        targetId: request.viewer.id,
      }),
  }),

  route('POST /me/second-step/recovery-codes', {
    access: only('staff'),
    handle: (_, request) =>
      withCode(request, async (work) => ({
        recoveryCodes: await renewRecoveryCodes(work, request.viewer.id),
      })),
  }),

  route('POST /me/second-step/off', {
    access: only('staff'),
    async handle(context, request) {
      const signIns = await listSignIns(context, request.caller);
      await withCode(request, async (work) => {
        const { id } = request.viewer;
        await endThoseWaiting(work, request, signIns);
        await removeSecondStep(work, id);
        await tellOfSecondStep(work, id, 'Your second step is off', 'You can set it up again in Profile.');
      });
    },
  }),

  route('PUT /organization/second-step', {
    access: staff,
    reach: everywhereOnly,
    handle: (_, request) =>
      request.write(async (work) => {
        const { required } = request.body;
        request.noteForAudit(required ? 'required' : 'optional');
        await (required ? requireOfStaff(work, request) : work.tx.deleteFrom('secondStepRules').execute());
        return { required };
      }),
  }),
];
