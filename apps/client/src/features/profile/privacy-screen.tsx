import { fredTermsUrl } from '@finlit/shared/markets/topics';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useConfig } from '#/api/me';
import { Button } from '#/ui/button';
import { BrandPanel, PanelHeading } from '#/ui/figures';
import { Row } from '#/ui/layout';
import { Section } from '#/ui/list';
import { Screen } from '#/ui/screen';
import { Text } from '#/ui/text';
import { DeletionTerms, type Terms, TermsSection } from './deletion-terms';

const collected: Terms = [
  [
    'Your profile',
    "Your name and any earlier ones, email, role, school, graduation year and birth month. A phone number or employer, if you add one. If you are under 13, we can't make an account, and we keep nothing.",
  ],
  [
    'What you do here',
    'Registrations, cohorts, attendance, RSVPs, lesson progress, saved postings, survey answers and notifications. For 60 days, whether each email to you or your guardian went out. If you turn on push, an address for your device. For each sign-in, the kind of browser or phone and when it was last used.',
  ],
  [
    'Safety records',
    "A guardian's name, email and answer, where consent is needed. For adults, the dates of a background check. Any concern that is reported.",
  ],
];

const seenBy: Terms = [
  [
    'Your cohort',
    "Your name, your role and the program's school. Your email or phone only if you choose to share it. Nobody under 18 can share a phone number. Only people whom staff have verified see the list.",
  ],
  [
    'Volunteers and alumnae',
    'They need a current background check to see the contact details of a student, or of anyone under 18. An email begun here between an adult and a minor is copied to program staff. A volunteer also sees the roster of a session that she teaches.',
  ],
  [
    'Program staff',
    'Your profile, enrollments, attendance and safety records. They do not see which postings you track. Survey answers about race, ethnicity, major and field reach them only as totals, and groups of under ten are hidden. They can make a student a card that signs in as her, and she is told whenever they do.',
  ],
  [
    'Services that run the app',
    'The organization may use outside services for hosting, sign-in, email and push. Each gets only what its job needs.',
  ],
];

const choices: Terms = [
  [
    'See and correct it',
    'In Profile you can edit your details, choose what you share, and download your data.',
  ],
  ['On your device', 'Some screens are saved so that they work offline. Signing out wipes them.'],
  ['Ask us', 'You or your guardian can bring any question about your data to program staff.'],
];

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy" subtitle={useConfig().data?.organizationName} back="/">
      <BrandPanel>
        <PanelHeading
          title="You choose what your cohort sees."
          detail="Sharing is off until you turn it on. The app has no ads and no trackers. You can download your data, or delete your account, at any time."
        />
      </BrandPanel>
      <TermsSection title="What we keep" terms={collected} />
      <TermsSection title="Who sees it" terms={seenBy} />
      <TermsSection title="Your choices" terms={choices} />
      <DeletionTerms />
      <Row>
        <Button kind="secondary" label="Delete your account" href="/delete-account" />
      </Row>
      <Section title="Market data" padded>
        <Text>
          This product uses the FRED® API but is not endorsed or certified by the Federal Reserve Bank of St.
          Louis. By using this app, you agree to be bound by the FRED® API Terms of Use. Nothing about you is
          sent to FRED.
        </Text>
        <Row>
          <Button
            kind="secondary"
            label="Read the FRED® API Terms of Use"
            onPress={() => Linking.openURL(fredTermsUrl)}
          />
        </Row>
      </Section>
    </Screen>
  );
}
