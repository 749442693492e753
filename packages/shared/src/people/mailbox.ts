/** Where an address's mail ends up. It sees through the usual aliases: a +tag, and Gmail's dots. */
export function mailboxOf(email: string): string {
  const at = email.lastIndexOf('@');
  const name = email.slice(0, at).replace(/\+.*/, '');
  const domain = email.slice(at + 1);
  return /^(gmail|googlemail)\.com$/.test(domain)
    ? `${name.replace(/\./g, '')}@gmail.com`
    : `${name}@${domain}`;
}

export function isSameMailbox(one: string, other: string): boolean {
  return mailboxOf(one) === mailboxOf(other);
}
