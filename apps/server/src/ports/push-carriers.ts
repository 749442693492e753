/** The hosts of each browser maker's push service. Chromium's own builds use Google's second one. */
const browserHosts = {
  google: /^(fcm\.googleapis|jmt17\.google)\.com$/,
  apple: /^[a-z\d-]+\.push\.apple\.com$/,
  mozilla: /^updates\.push\.services\.mozilla\.com$/,
  microsoft: /^[a-z\d-]+\.notify\.windows\.com$/,
};

type BrowserCarrier = keyof typeof browserHosts;
export const browserCarriers = Object.keys(browserHosts) as BrowserCarrier[];

/** The outside service that takes a push to a device. */
export type Carrier = 'expo' | BrowserCarrier;
export const carriers: Carrier[] = ['expo', ...browserCarriers];

/** An endpoint comes from the client, so anything but a known push host gives null, and is never called. */
export function carrierOfEndpoint(endpoint: string): BrowserCarrier | null {
  if (!URL.canParse(endpoint)) return null;
  const { protocol, host, username, password } = new URL(endpoint);
  if (protocol !== 'https:' || username || password) return null;
  return browserCarriers.find((carrier) => browserHosts[carrier].test(host)) ?? null;
}
