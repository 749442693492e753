/** An address may hold `?`, `&` or `%`, which would otherwise add headers to the message. */
const encodeAddress = (email: string): string => email.split('@').map(encodeURIComponent).join('@');

export function mailLink(email: string, copyTo?: string): string {
  return `mailto:${encodeAddress(email)}${copyTo ? `?cc=${encodeAddress(copyTo)}` : ''}`;
}

/** Digits only, so that nothing in it can be dialled as a command. */
export function phoneLink(phone: string): string {
  return `tel:${phone.startsWith('+') ? '+' : ''}${phone.replace(/\D/g, '')}`;
}
