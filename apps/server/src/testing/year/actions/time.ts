import type { Model, Session } from '../model/records';
import { inOrder } from '../model/sessions';
import { day, endOf, hour } from '../model/time';
import type { Actions } from '../step';

export function nextSession(model: Model): Session | undefined {
  return inOrder(model.sessions).find(({ startsAt, cancelledAt }) => startsAt > model.now && !cancelledAt);
}

/** The last millisecond of each program that has yet to end, and the first after it. */
export function comingEnds(model: Model): number[] {
  return model.programs
    .flatMap((program) => [endOf(program) - 1, endOf(program)])
    .filter((moment) => moment > model.now)
    .sort((one, other) => one - other);
}

export const timeActions: Actions = {
  wait: {
    times: 2,
    plan(model, dice) {
      model.now = Math.min(model.now + dice.pick([hour, 9 * hour, day]), ...comingEnds(model));
      return undefined;
    },
  },
};
