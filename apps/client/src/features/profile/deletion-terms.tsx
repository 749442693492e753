import type { ReactNode } from 'react';
import { ListRow, Section } from '#/ui/list';

export type Terms = [title: string, words: string][];

export function TermsSection({ title, terms }: { title: string; terms: Terms }): ReactNode {
  return (
    <Section title={title}>
      {terms.map(([name, words]) => (
        <ListRow key={name} title={name} detail={words} />
      ))}
    </Section>
  );
}

const erased: Terms = [
  [
    'Your profile',
    'Your name and any earlier ones, email, phone, school, age and settings. Every device is signed out.',
  ],
  ['Your places', 'Your enrollments and cohorts. A seat that you held goes to the next student in line.'],
  [
    'Your records',
    'Attendance, certificates, consent forms, lesson progress, saved postings and notifications. Links to your certificates stop working.',
  ],
];

const kept: Terms = [
  ['Anonymous totals', 'Figures such as how many students finished a program. They do not say who you are.'],
  [
    'The log of staff actions',
    'It shows that staff approved or edited an account, without your name or details.',
  ],
  [
    'Safety concerns',
    'A concern about you is kept, with your name and email, and only staff can read it. A concern that you reported is kept without your name.',
  ],
  [
    'A code made from your email',
    'It keeps limits from resetting if you join again, and has no name or address in it. It can only confirm an address that someone already knows. It holds how many concerns you reported (for a day), how many consent emails you sent and any registration that staff declined (for a year), and that a guardian said no (for five years).',
  ],
  ['Backups', 'A backup made before you left holds your data until the organization discards it.'],
];

/** The same words on the privacy page and on the page for deleting an account. */
export function DeletionTerms(): ReactNode {
  return (
    <>
      <TermsSection title="What deleting your account erases" terms={erased} />
      <TermsSection title="What is kept afterwards" terms={kept} />
    </>
  );
}
