import type { PageViewProps } from './page-view';

/** Many sites refuse to be framed, and a page cannot tell when one has, so screens open links in a new tab. */
export function PageView(_: PageViewProps): null {
  return null;
}
