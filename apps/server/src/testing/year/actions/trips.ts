import type { Role } from '../model/records';
import { goingTo, mayGoTo, tripsOf } from '../model/sessions';
import { type Actions, staffFor, step } from '../step';
import { pickSession } from './sessions';

export const tripActions: Actions = {
  rsvp: {
    times: 5,
    plan(model, dice) {
      const trip = pickSession(model, dice, tripsOf(model));
      const person = dice.prefer(
        model.people.filter(({ role }) => role !== 'staff'),
        (one) => mayGoTo(model, one, trip),
      );
      const request = { by: person, params: { id: trip.id } };
      if (trip.rsvps.includes(person))
        return step('DELETE /sessions/:id/rsvp', {
          ...request,
          says: `takes back her RSVP to ${trip.name}`,
          apply: () => Object.assign(trip, { rsvps: trip.rsvps.filter((other) => other !== person) }),
        });
      return step('PUT /sessions/:id/rsvp', {
        ...request,
        says: `RSVPs to ${trip.name}`,
        allowed: mayGoTo(model, person, trip) && !trip.cancelledAt && trip.endsAt > model.now,
        apply: () => trip.rsvps.push(person),
      });
    },
  },

  changeAudience: {
    times: 1,
    plan(model, dice) {
      const trip = pickSession(model, dice, tripsOf(model));
      const audience = dice.pick<Role[]>([['student'], ['student', 'volunteer'], ['alumna', 'volunteer']]);
      return step('PATCH /sessions/:id', {
        by: staffFor(null),
        says: `opens ${trip.name} to ${audience.join(' and ')}`,
        params: { id: trip.id },
        body: { audience },
        allowed: !trip.cancelledAt,
        apply() {
          const before = goingTo(model, trip);
          trip.audience = audience;
          const after = goingTo(model, trip);
          if (trip.endsAt > model.now)
            model.tell(trip.rsvps.filter((guest) => before.includes(guest) !== after.includes(guest)));
        },
      });
    },
  },
};
