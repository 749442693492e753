import type { OtherTabs } from './other-tabs';

// Its value is new each time, so a tab that slept through a sign-out and the next sign-in can still tell.
const key = 'device:last-switch';
let lastKnown = localStorage.getItem(key);

// Added before any form's own listener, so that it can keep them all from asking.
let isDiscarded = false;
window.addEventListener('beforeunload', (event) => isDiscarded && event.stopImmediatePropagation());

const haveSwitched = (): boolean => localStorage.getItem(key) !== lastKnown;

export const otherTabs: OtherTabs = {
  tellOfSwitch() {
    const mark = `${Date.now()}-${Math.random()}`;
    localStorage.setItem(key, mark);
    lastKnown = mark;
  },
  haveSwitched,
  watchForSwitch(listener) {
    let lastHeard = lastKnown;
    function check(): void {
      const mark = localStorage.getItem(key);
      if (mark !== lastHeard && haveSwitched()) listener();
      lastHeard = mark;
    }
    for (const name of ['storage', 'pageshow']) window.addEventListener(name, check);
    document.addEventListener('visibilitychange', check);
  },
  discardThisTab() {
    document.documentElement.style.display = 'none';
    isDiscarded = true;
    location.replace('/');
  },
};
