import { describeFault } from '../ports/faults';
import { MailFault } from '../ports/mailer';

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** These are about the whole service, whichever command they answer. Microsoft's 432 is for too many connections. */
const overloadCodes = [421, 432];

/** Enhanced status codes (RFC 3463) that blame the recipient's address or mailbox. */
const aboutRecipient = /\b[45]\.(1\.(1|2|3|6|10)|2\.\d+)\b/;

/** Many servers keep their objections to our sender, greeting or sign-in until they are given a recipient. */
const aboutUs = /\b[45]\.7\.\d|\b5\.4\.5\b|\b530\b|relay|sender|helo|authenticat/i;

/** After the message: Gmail's spent quota, and a sender that SendGrid, Amazon SES or Microsoft does not know. */
const aboutUsOnceRead = /\b5\.4\.5\b|sender identity|address is not verified|SendAsDenied/i;

export function toMailFault(error: unknown, wasHandedOver = false): MailFault {
  const { code, command, response = '', responseCode = 0 } = error as SmtpError;
  const refusal = (what: string): MailFault =>
    responseCode >= 500
      ? new MailFault('refused', `The mail server refused ${what} (${responseCode})`)
      : new MailFault('deferred', `The mail server put off ${what} (${responseCode})`);
  // Without the addresses that it quotes, which may hold any word.
  const answer = describeFault(new Error(response));
  const block = new MailFault('blocked', `The mail server won't send for us: ${answer}`);

  if (code === 'ETLS' && command === 'STARTTLS' && responseCode)
    return new MailFault('outage', `The mail server does not offer TLS (${responseCode})`);
  if (code === 'EENVELOPE' && command === 'API' && /recipient/i.test(String(error)))
    return new MailFault('refused', 'Mail cannot be sent to this address');
  if (wasHandedOver && !responseCode)
    return new MailFault('unanswered', 'The mail server never said whether it took the message');
  if (responseCode < 400 || overloadCodes.includes(responseCode))
    return new MailFault('outage', describeFault(error));
  if (code === 'EMESSAGE') return aboutUsOnceRead.test(answer) ? block : refusal('the message');
  if (command === 'RCPT TO')
    return aboutUs.test(answer) && !aboutRecipient.test(answer) ? block : refusal('an address');
  return code === 'EENVELOPE' ? block : new MailFault('outage', describeFault(error));
}
