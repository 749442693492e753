import type { Overview } from '@finlit/shared/organization/contract';

export interface SetupStep {
  done: keyof Overview['setup'];
  title: string;
  why: string;
  href: string;
}

/** From an empty install to its first open program. */
export const setupSteps: SetupStep[] = [
  {
    done: 'named',
    title: 'Name your organization',
    why: 'Students see the name when they sign in.',
    href: '/console/organization',
  },
  {
    done: 'hasSchool',
    title: 'Add a school',
    why: 'Students find a program through their school.',
    href: '/console/schools',
  },
  {
    done: 'hasProgram',
    title: 'Create a program',
    why: 'Give it a term, dates and a number of seats.',
    href: '/console/programs',
  },
  {
    done: 'hasOpened',
    title: 'Open registration',
    why: 'Then students at that school can register.',
    href: '/console/programs',
  },
];
