import type { FileType } from './names';

/** The host of an http(s) link, without `www.`, or null for any other kind of link. */
export function siteOf(url: string): string | null {
  const host = /^https?:\/\/([^\s/\\?#@:]+)(?::\d+)?(?:[/?#]\S*)?$/i.exec(url)?.[1];
  return host?.toLowerCase().replace(/^www\./, '') ?? null;
}

/** Whether `url` is on the linked site or one of its subdomains. */
export function isOnSite(url: string, linked: string): boolean {
  const site = siteOf(linked);
  const host = siteOf(url);
  return site !== null && host !== null && (host === site || host.endsWith(`.${site}`));
}

const videoSites = ['https://youtube.com', 'https://youtu.be', 'https://vimeo.com'];

/** Judges by the address alone, since the server never fetches a link. */
export function guessFileType(url: string): FileType {
  if (/^https?:\/\/[^/]+\/[^?#]*\.pdf([?#]|$)/i.test(url)) return 'pdf';
  return videoSites.some((site) => isOnSite(url, site)) ? 'video' : 'link';
}
