import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roles } from '../people/roles';
import { mailLink, phoneLink } from './contact-links';
import { sharedContact } from './rules';

const now = Date.parse('2027-01-11T15:00:00Z');
const party = { role: fc.constantFrom(...roles), cleared: fc.boolean(), isProtected: fc.boolean() };
const member = fc.record({
  ...party,
  email: fc.constant('ana@example.org'),
  phone: fc.constant('212-555-0100'),
  birthMonth: fc.constantFrom(null, '2011-02', '2009-01', '2008-12', '1990-06'),
  shareEmail: fc.boolean(),
  sharePhone: fc.boolean(),
});

test('a detail is given only if it is shared, and never between someone protected and an uncleared adult', () => {
  fc.assert(
    fc.property(member, fc.record(party), (her, viewer) => {
      const { email, phone } = sharedContact(her, viewer, now);
      const isUnchecked = ({ role, cleared }) => ['volunteer', 'alumna'].includes(role) && !cleared;
      const apart = (her.isProtected && isUnchecked(viewer)) || (viewer.isProtected && isUnchecked(her));
      expect(email !== null).toBe(her.shareEmail && !apart);
      expect(phone !== null).toBe(
        her.sharePhone && !apart && ['2008-12', '1990-06'].includes(her.birthMonth),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("people's text stays text in mail and phone links", () => {
  expect(mailLink('ana?bcc=x&y@example.org')).toBe('mailto:ana%3Fbcc%3Dx%26y@example.org');
  expect(phoneLink('+1 (212) 555-0100')).toBe('tel:+12125550100');
  expect(phoneLink('*21*5550100#')).toBe('tel:215550100');
});
