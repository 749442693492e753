import { enrollmentStatuses } from '@finlit/shared/enrollment/statuses';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpSeating } from '../../testing/seating';
import { startTestServer } from '../../testing/test-server';

const studentCount = 6;
const who = fc.nat(studentCount - 1);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ who, to: fc.constant('registered') }) },
  { weight: 3, arbitrary: fc.record({ who, to: fc.constant('approved') }) },
  { weight: 4, arbitrary: fc.record({ who, to: fc.constantFrom(...enrollmentStatuses) }) },
  { weight: 1, arbitrary: fc.record({ capacity: fc.integer({ min: 1, max: 4 }) }) },
);

/** The rules again, on plain lists and without the product's code. Each action says whether it is allowed. */
class Model {
  statuses = Array(studentCount).fill(null);
  line = [];
  capacity = 2;
  notices = Array(studentCount).fill(0);

  get free() {
    return this.capacity - this.statuses.filter((status) => status === 'approved').length;
  }

  put(student, status) {
    this.line = [
      ...this.line.filter((other) => other !== student),
      ...(status === 'waitlisted' ? [student] : []),
    ];
    this.statuses[student] = status;
  }

  offer(seats) {
    for (const student of this.line.slice(0, Math.max(0, seats))) this.change(student, 'approved');
  }

  register(student) {
    if (![null, 'withdrawn'].includes(this.statuses[student])) return false;
    this.put(student, this.free > 0 ? 'pending' : 'waitlisted');
    return true;
  }

  change(student, to) {
    const from = this.statuses[student];
    if (from === to) return true;
    if (from === 'withdrawn' || (to === 'approved' && this.free === 0)) return false;
    if ((to === 'pending' && from !== 'declined') || (to === 'withdrawn' && from === 'declined'))
      return false;
    if (to === 'waitlisted' && from === 'approved') return false;
    this.put(student, to);
    this.notices[student]++;
    if (from === 'approved') this.offer(1);
    return true;
  }

  resize(capacity) {
    const added = capacity - this.capacity;
    if (this.free + added < 0) return false;
    this.capacity = capacity;
    this.offer(added);
    return true;
  }
}

test('any sequence of registrations, decisions and capacity changes follows the rules', async () => {
  const server = await startTestServer();
  const property = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 50 }), async (steps) => {
    const seating = await setUpSeating(server, { capacity: 2 });
    await server.add.cohort(seating.programId, 'Cohort 2');
    const students = await Promise.all(Array.from({ length: studentCount }, seating.newStudent));
    const enrollmentIds = [];
    const model = new Model();

    for (const { who, to, capacity } of steps) {
      const expectReply = (reply, isAllowed) =>
        expect(isAllowed ? [200, 201] : [409]).toContain(reply.status);
      if (capacity) {
        expectReply(await seating.setCapacity(capacity), model.resize(capacity));
      } else if (to === 'registered' || !enrollmentIds[who]) {
        const reply = await seating.register(students[who]);
        expectReply(reply, model.register(who));
        enrollmentIds[who] = reply.body.id ?? enrollmentIds[who];
      } else {
        expectReply(await seating.decide(enrollmentIds[who], to), model.change(who, to));
      }
      const { rows } = await seating.expectSoundSeats();
      expect(students.map(({ id }) => rows.findLast(({ userId }) => userId === id)?.status ?? null)).toEqual(
        model.statuses,
      );
    }

    for (const [index, student] of students.entries()) {
      expect((await seating.standingOf(student))?.waitlistPlace ?? 0).toBe(model.line.indexOf(index) + 1);
      expect(await seating.noticesOf(student)).toHaveLength(model.notices[index]);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 10 });
});
