import type { Program } from '@finlit/shared/programs/contract';
import { countOf } from '@finlit/shared/text/counts';
import type { Consequence } from '../../db/effects';
import type { Work } from '../../db/transact';
import { notify } from '../notifications/public';

interface Wording {
  heading: string;
  body: string;
  /** What staff are shown beforehand. */
  consequence?: Consequence;
}

const getsSeat: Consequence = {
  code: 'gets-seat',
  say: (count) => `${countOf(count, 'student gets a seat', 'students get seats')}.`,
};
const losesSeat: Consequence = {
  code: 'loses-seat',
  isWarning: true,
  say: (count) => `${countOf(count, 'student loses her seat', 'students lose their seats')}.`,
};
const leavesLine: Consequence = {
  code: 'leaves-line',
  say: (count) =>
    `${countOf(count, 'student loses her place in line', 'students lose their places in line')}.`,
};
const movesUp: Consequence = {
  code: 'promoted',
  say: (count) =>
    `${countOf(count, 'student on the waitlist gets a seat', 'students on the waitlist get seats')}.`,
};

const losesProgram: Consequence = {
  code: 'program-cancelled',
  isWarning: true,
  say: (count) => `${countOf(count, 'student loses her place in it', 'students lose their places in it')}.`,
};

const wordings = {
  pending: {
    heading: 'Pending',
    body: 'Program staff reopened your registration and will look at it again.',
  },
  approved: {
    heading: 'Approved',
    body: "You're in! Your sessions will show in your schedule.",
    consequence: getsSeat,
  },
  promoted: {
    heading: 'Approved',
    body: "A seat opened up and it's yours. Your sessions will show in your schedule.",
    consequence: movesUp,
  },
  promotedUnverified: {
    heading: 'Approved',
    body: "A seat opened up and it's yours. You'll see your cohort and where it meets once program staff have confirmed who you are.",
    consequence: movesUp,
  },
  waitlisted: {
    heading: 'Waitlisted',
    body: "You're on the waitlist. We'll tell you as soon as a seat opens for you.",
    consequence: {
      code: 'waitlisted',
      say: (count) => `${countOf(count, 'student joins a waitlist', 'students join a waitlist')}.`,
    },
  },
  declined: {
    heading: 'Declined',
    body: "We can't offer you a seat this time. Program staff can tell you more.",
  },
  removed: {
    heading: 'Removed',
    body: 'You no longer have a seat in this program. Program staff can tell you more.',
    consequence: losesSeat,
  },
  withdrawn: { heading: 'Withdrawn', body: 'Your registration has been withdrawn.' },
  seatWithdrawn: {
    heading: 'Withdrawn',
    body: 'Your registration has been withdrawn.',
    consequence: losesSeat,
  },
  seatLapsed: {
    heading: 'Withdrawn',
    body: "You no longer have a seat, because you aren't listed as a student at this school. If that's a mistake, tell program staff.",
    consequence: losesSeat,
  },
  placeLapsed: {
    heading: 'Withdrawn',
    body: "Your registration ended, because you aren't listed as a student at this school. If that's a mistake, tell program staff.",
    consequence: leavesLine,
  },
  moved: {
    heading: 'New cohort',
    body: 'Program staff moved you to another cohort. Check your schedule for its sessions.',
  },
  joined: {
    heading: 'Program update',
    body: 'Two programs at your school became one. Your registration came along, so there is nothing to do.',
  },
  oneSeat: {
    heading: 'One cohort',
    body: "You had a seat in two programs that are now one. Check your schedule for your cohort's sessions.",
  },
  cancelled: {
    heading: 'Cancelled',
    body: 'This program is no longer running. Look for another at your school.',
    consequence: losesProgram,
  },
  calledOff: {
    heading: 'Cancelled',
    body: 'This program stopped before its last class, so it gives no certificates. That has nothing to do with your attendance.',
    consequence: losesProgram,
  },
} satisfies Record<string, Wording>;

export type News = keyof typeof wordings;

type Named = Pick<Program, 'id' | 'title' | 'schoolName'> & { ended?: boolean };

/** These speak of what is to come, which is nothing once the program has ended. */
const looksAhead: readonly News[] = ['pending', 'approved', 'waitlisted'];
const recordIsCorrected = 'Program staff corrected your record. This program has ended.';

/** States the change for a preview and the audit log. */
export function stateNews({ effects }: Work, userIds: readonly string[], program: Named, news: News): void {
  const { consequence }: Wording = wordings[news];
  const detail = `${program.title} at ${program.schoolName}`;
  effects.touch(userIds);
  if (consequence)
    effects.state(
      { ...consequence, countsPeople: true },
      userIds.map((userId) => ({ userId, id: program.id, detail })),
    );
}

/** States the change, and tells the students. */
export function tellStudents(
  work: Work,
  userIds: readonly string[],
  program: Named,
  news: News,
): Promise<void> {
  const { heading, body } = wordings[news];
  stateNews(work, userIds, program, news);
  return notify(work, userIds, {
    kind: 'enrollment',
    title: `${heading}: ${program.title}`,
    body: program.ended && looksAhead.includes(news) ? recordIsCorrected : body,
    targetType: 'program',
    targetId: program.id,
  });
}
