import Bowser from 'bowser';

const longestAgent = 400;

const systems: Record<string, string> = { 'Chrome OS': 'a Chromebook', macOS: 'a Mac' };

/** Such as "Chrome on a Chromebook". Only the library's own words are used, never the sender's. */
export function nameDevice(userAgent = ''): string | null {
  // The phone apps send their platform's usual agent, which names no browser.
  if (userAgent.startsWith('okhttp/')) return 'The app on Android';
  if (userAgent.includes(' CFNetwork/')) return 'The app on iPhone or iPad';
  if (!userAgent.startsWith('Mozilla/')) return null;
  const parser = Bowser.getParser(userAgent.slice(0, longestAgent), true);
  const name = parser.getBrowserName();
  const browser = Object.values(Bowser.BROWSER_MAP).includes(name) ? name : 'A browser';
  const system = parser.getOSName();
  const place = system === 'iOS' ? parser.getPlatform().model : (systems[system] ?? system);
  return place ? `${browser} on ${place}` : browser;
}
