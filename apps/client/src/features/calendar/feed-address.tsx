import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { ButtonGroup } from '#/ui/button-group';
import { Section } from '#/ui/list';
import { Text } from '#/ui/text';
import { radius, space, useColors } from '#/ui/theme';

/** A new feed's address, and the ways to hand it to a calendar. */
export function FeedAddress({ url }: { url: string }): ReactNode {
  const colors = useColors();
  const webcal = url.replace(/^https?:/, 'webcal:');

  async function copy(): Promise<void> {
    if (!(await setStringAsync(url))) throw new Error('The address could not be copied');
    toast('Address copied');
  }

  return (
    <Section title="Your private address" padded>
      <Text
        selectable
        variant="small"
        style={{ backgroundColor: colors.wash, borderRadius: radius.control, padding: space.md }}
      >
        {url}
      </Text>
      <ButtonGroup>
        <Button icon={Copy} label="Copy address" onPress={copy} />
        <Button
          kind="secondary"
          label="Add to Google Calendar"
          onPress={() =>
            Linking.openURL(`https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcal)}`)
          }
        />
        {process.env.EXPO_OS !== 'android' && (
          <Button
            kind="secondary"
            label="Add to Apple Calendar or Outlook"
            onPress={() => Linking.openURL(webcal)}
          />
        )}
      </ButtonGroup>
      <Text variant="small" color="muted">
        Add it now: we show it only once. In any other calendar, choose “Subscribe” or “From URL” and paste
        it.
      </Text>
    </Section>
  );
}
