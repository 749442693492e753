import { splitAtLinks } from './split-at-links';

test.each([
  ['Sign up at https://a.org/form?x=1&y=2.', ['https://a.org/form?x=1&y=2']],
  ['(see http://a.org), or “https://b.org/c”!', ['http://a.org', 'https://b.org/c']],
  ['(https://a.org/wiki/Bond_(finance))', ['https://a.org/wiki/Bond_(finance)']],
  ['One\nhttps://a.org\nTwo', ['https://a.org']],
  ['javascript:alert(1) mailto:a@b.org ftp://a.org //a.org www.a.org https://', []],
  ['https://bank.example@other.example/', []],
])('the links in %j are %j', (text, links) => {
  const parts = splitAtLinks(text);
  expect(parts.filter(({ isLink }) => isLink).map((part) => part.text)).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
