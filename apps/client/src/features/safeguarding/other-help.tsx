import { phoneLink } from '@finlit/shared/cohort/contact-links';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';

const childhelp = '1-800-422-4453';

/** Where else to turn, for a report that nobody on staff may read. */
export function OtherHelp({ title, children }: { title: string; children: string }): ReactNode {
  const call = (
    <Button
      kind="secondary"
      compact
      icon={Phone}
      label="Call Childhelp"
      onPress={() => Linking.openURL(phoneLink(childhelp))}
    />
  );
  return (
    <Notice status="warning" title={title} action={call}>
      {`${children}\n\nPlease also tell an adult you trust, like a parent, a teacher or your school counselor. Or call or text the Childhelp hotline, at any hour:\n${childhelp}`}
    </Notice>
  );
}
