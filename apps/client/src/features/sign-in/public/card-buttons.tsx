import type { User } from '@finlit/shared/profile/contract';
import type { PublicConfig, SignInCard } from '@finlit/shared/sign-in/contract';
import { countOf } from '@finlit/shared/text/counts';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useEffect, useState } from 'react';
import { useConfig } from '#/api/me';
import { forgetPrintedPage } from '#/platform/print';
import { Button } from '#/ui/button';
import { Dialog } from '#/ui/dialog';
import { formatWhen } from '#/ui/format-when';
import { Stack } from '#/ui/layout';
import { ListRow, Section } from '#/ui/list';
import { QrCode } from '#/ui/qr-code';
import { Text } from '#/ui/text';
import { useChange } from '#/ui/use-change';
import { cardLinkOf, printCards } from '../staff/print-cards';

/** Undefined under Clerk, which takes no cards. */
function useConfigForCards(): PublicConfig | undefined {
  const config = useConfig().data;
  return config?.clerkPublishableKey ? undefined : config;
}

function ReadyCards({
  cards,
  config,
  onClose,
}: {
  cards: SignInCard[];
  config: PublicConfig;
  onClose(): void;
}): ReactNode {
  useEffect(() => forgetPrintedPage, []);
  const only = cards.length === 1 ? cards[0] : undefined;
  return (
    <Dialog
      title={only ? `${only.name}'s card` : `${countOf(cards.length, 'card')} ready`}
      onClose={onClose}
      footer={<Button icon={Printer} label="Print" onPress={() => printCards(cards, config)} />}
    >
      {only ? (
        <Stack align="center">
          <QrCode link={cardLinkOf(only, config)} label="QR code of the card" width={200} />
          <Text variant="heading" tabular selectable>
            {only.code}
          </Text>
          <Text color="muted">
            She can scan it from here. It works once, until {formatWhen(only.expiresAt)}.
          </Text>
        </Stack>
      ) : (
        <Text>Print them, cut them apart, and hand each student her own.</Text>
      )}
      <Text variant="small" color="muted">
        We keep no copy. Once you close this, you can only make {only ? 'a new one' : 'new ones'}.
      </Text>
    </Dialog>
  );
}

function MakeCards({
  label,
  config,
  make,
}: {
  label: string;
  config: PublicConfig;
  make(): Promise<SignInCard[]>;
}): ReactNode {
  const [cards, setCards] = useState<SignInCard[] | null>(null);
  return (
    <>
      <Button
        kind="secondary"
        compact
        icon={Printer}
        label={label}
        needsNetwork
        onPress={() => make().then(setCards)}
      />
      {cards && <ReadyCards cards={cards} config={config} onClose={() => setCards(null)} />}
    </>
  );
}

export function PersonCard({ person }: { person: User }): ReactNode {
  const config = useConfigForCards();
  const send = useChange('POST /users/:id/sign-in-card');
  if (!config || person.role !== 'student' || person.suspended) return null;
  const question = {
    title: `Make a sign-in card for ${person.name}?`,
    message: 'Whoever holds it can sign in as her, once, within 14 days. Give it only to her.',
    action: 'Make card',
  };
  const make = async (): Promise<SignInCard[]> => [await send({ params: { id: person.id } }, question)];
  return (
    <Section title="Signing in">
      <ListRow
        title="Sign-in card"
        detail="For when our email doesn't reach her."
        actions={<MakeCards label="Make a card" config={config} make={make} />}
      />
    </Section>
  );
}

export function CohortCardsButton({ cohort }: { cohort: { id: string; name: string } }): ReactNode {
  const config = useConfigForCards();
  const send = useChange('POST /cohorts/:id/sign-in-cards');
  const question = {
    title: `Make sign-in cards for ${cohort.name}?`,
    message:
      'They are for a school that blocks our email. Whoever holds a card can sign in as that student, once, within 14 days.',
    action: 'Make cards',
  };
  const make = async (): Promise<SignInCard[]> => (await send({ params: { id: cohort.id } }, question)).cards;
  return config && <MakeCards label="Sign-in cards" config={config} make={make} />;
}
