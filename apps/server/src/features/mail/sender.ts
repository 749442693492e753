// Each server runs this loop. A turn is one transaction: it saves what came of the messages that have ended, and takes
// one from the queue for each free connection. Taking no more than that is what lets urgent mail go next.

import { once } from 'node:events';
import { second } from '@finlit/shared/time/units';
import { letOthersIn } from '../../db/pace';
import { transact } from '../../db/transact';
import { clockTolerance } from '../../ports/clock';
import type { Context } from '../../ports/context';
import { describeFault } from '../../ports/faults';
import type { LetterWriter } from '../../ports/letters';
import type { MailSender } from '../../ports/mailer';
import { type Claimed, claim, extendLeases, findDue, lease, reviveEarlyExpiries, settle } from './claim';
import { HeldCodes } from './held-codes';
import { Line } from './line';
import {
  type CodeOutcome,
  endingOf,
  type Outcome,
  saveCodeOutcomes,
  saveOutcomes,
  saveServiceFault,
} from './outcomes';

const idlePause = second / 2;

/** The context is asked for at each use, since it holds the sender. */
export function createMailSender(context: () => Context, writers: LetterWriter[]): MailSender {
  const line = new Line(context);
  const outcomes: Outcome[] = [];
  const codeOutcomes: CodeOutcome[] = [];
  const codes = new HeldCodes(line, { now: () => context().clock.now() }, (outcome) =>
    codeOutcomes.push(outcome),
  );
  /** Taken from the queue, and with no outcome yet. */
  const heldIds = new Set<string>();
  let renewedAt = 0;
  /** The clock may have been set back while no server ran. */
  let lastTurnAt = Number.POSITIVE_INFINITY;
  /** How many of the line's tries the database has heard of. */
  let savedTries = 0;
  let isStopping = false;
  let loop: Promise<void> = Promise.resolve();
  let lastTurn: Promise<unknown> = Promise.resolve();

  function send({ email, mail }: Claimed): void {
    const { id, priority, attempts, expiresAt } = email;
    heldIds.add(id);
    line.add({
      mail,
      priority,
      expiresAt,
      onTried(fault) {
        heldIds.delete(id);
        outcomes.push({ id, attempts: attempts + 1, expiresAt, fault, state: endingOf(fault, email.fault) });
      },
    });
  }

  /** False if there was nothing to do. */
  async function takeTurn(): Promise<boolean> {
    const { db, clock, config, mailer, print } = context();
    if (clock.now() < lastTurnAt - clockTolerance) await transact(context(), reviveEarlyExpiries);
    lastTurnAt = clock.now();
    codes.review();
    const busyIds = [...heldIds, ...outcomes.map(({ id }) => id)];
    const dueIds = isStopping ? [] : await findDue(db, clock.now(), line.room, busyIds);
    const seen = { outcomes: [...outcomes], codes: [...codeOutcomes], tries: line.tries, fault: line.fault };
    if (heldIds.size === 0) renewedAt = performance.now();
    const toRenew = performance.now() - renewedAt > lease / 3 ? [...heldIds] : [];
    const chores = dueIds.length + seen.outcomes.length + seen.codes.length + toRenew.length;
    if (chores === 0 && seen.tries === savedTries) return false;

    const claimed = await transact(context(), async (work) => {
      const taken = await claim(work, dueIds, writers, config.publicUrl);
      if (!mailer)
        await settle(
          work,
          taken.map(({ email }) => email.id),
          'printed',
        );
      await extendLeases(work, toRenew);
      await saveOutcomes(work, seen.outcomes);
      await saveCodeOutcomes(work, seen.codes);
      if (seen.tries > savedTries) await saveServiceFault(work, seen.fault);
      return taken;
    });
    // Only now, so that a turn that fails is made good by the next.
    outcomes.splice(0, seen.outcomes.length);
    codeOutcomes.splice(0, seen.codes.length);
    savedTries = seen.tries;
    if (toRenew.length > 0) renewedAt = performance.now();
    for (const one of claimed) {
      if (mailer) send(one);
      else if (one.printed) print(one.printed);
    }
    return true;
  }

  function nextTurn(): Promise<boolean> {
    const turn = lastTurn.then(takeTurn);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  function nextTurnOrLog(): Promise<boolean> {
    return nextTurn().catch((error: unknown) => {
      context().log.warn({ queue: 'emails', fault: describeFault(error) }, 'queue not read');
      return false;
    });
  }

  const nextChange = (): Promise<unknown> =>
    once(line, 'change', { signal: AbortSignal.timeout(idlePause) }).catch(() => {});

  async function run(): Promise<void> {
    while (!isStopping) await ((await nextTurnOrLog()) ? letOthersIn() : nextChange());
  }

  return {
    sendCode: (mail, expiresAt, place) => codes.send(mail, expiresAt, place),
    isFailing: () => line.fault !== null,
    start() {
      loop = run();
    },
    async drain() {
      while (true) {
        if (await nextTurn()) continue;
        if (line.size === 0) return;
        await nextChange();
      }
    },
    async stop() {
      isStopping = true;
      line.emit('change');
      await loop;
      while (line.size > 0) await Promise.all([nextChange(), nextTurnOrLog()]);
      codes.giveUp();
      await nextTurnOrLog();
      context().mailer?.close?.();
    },
  };
}
