import type { Organization } from '@finlit/shared/organization/contract';
import type { Letter } from '../../ports/letters';
import type { Mail } from '../../ports/mailer';
import { toHtml, toText } from './layout';

export function toMail(letter: Letter, { name, contactEmail }: Organization): Mail {
  const { to, subject, unsubscribe } = letter;
  return {
    to,
    fromName: name,
    replyTo: contactEmail ?? undefined,
    subject,
    text: toText(letter, name),
    html: toHtml(letter, name),
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribe && {
        'List-Unsubscribe': `<${unsubscribe.oneClickUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}
