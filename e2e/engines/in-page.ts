// These run in the page, so each uses nothing from outside its own body.

export interface Wanted {
  kind: 'control' | 'field' | 'picker' | 'text';
  name: string;
}

/** The element that she would take this to mean, if one is shown. */
export function find(
  { kind, name }: Wanted,
  { usableArea, controls }: { usableArea: string; controls: string },
): Element | null {
  const textOf = (element: Element): string => (element.textContent ?? '').replace(/\s+/g, ' ').trim();
  const labelOf = (element: Element): string => element.getAttribute('aria-label') ?? '';
  const isShown = (element: Element): boolean => {
    const { width, height } = element.getBoundingClientRect();
    return width > 0 && height > 0 && getComputedStyle(element).visibility === 'visible';
  };
  const area = [...document.querySelectorAll(usableArea)].at(-1);
  const usable = (selector: string): Element[] =>
    [...(area?.querySelectorAll(selector) ?? [])].filter(isShown);
  const holdsText = (element: Element): boolean => textOf(element).toLowerCase().includes(name.toLowerCase());

  const ways = {
    control: () =>
      usable(controls).find(
        (control) =>
          labelOf(control) === name ||
          [control, ...control.querySelectorAll('*')].some((part) => textOf(part) === name),
      ),
    field: () => usable('input, textarea').findLast((field) => labelOf(field) === name),
    picker: () => usable('[aria-label]').find((picker) => labelOf(picker).startsWith(`${name}: `)),
    text: () =>
      [...document.body.querySelectorAll('*')].find(
        (element) => holdsText(element) && ![...element.children].some(holdsText) && isShown(element),
      ),
  };
  return ways[kind]() ?? null;
}

/** Scrolls to an element, and says whether it is enabled, at rest, and with nothing over it. */
export async function isReady(element: Element): Promise<boolean> {
  const place = (): string => JSON.stringify(element.getBoundingClientRect());
  element.scrollIntoView({ block: 'center' });
  const before = place();
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const { x, y, width, height } = element.getBoundingClientRect();
  return (
    place() === before &&
    !element.closest('[aria-disabled=true], :disabled') &&
    element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
  );
}

/** So that what is typed next replaces it. */
export function selectAll(field: HTMLInputElement): void {
  field.focus();
  field.select();
}

/** As the browser's own date or time picker does, which WebDriver cannot reach. */
export function setPicked(input: HTMLInputElement, value: string): void {
  input.focus();
  // React ignores a change made through the element's own setter.
  Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')?.set?.call(input, value);
  for (const name of ['input', 'change']) input.dispatchEvent(new Event(name, { bubbles: true }));
}

/** Gives the uncaught errors since the last call. The first call on a page starts listening. */
export function takeCrashes(): string[] {
  const page = window as { crashes?: string[] };
  if (!page.crashes) {
    const crashes: string[] = [];
    page.crashes = crashes;
    addEventListener('error', ({ message }) => crashes.push(message));
    addEventListener('unhandledrejection', ({ reason }) => crashes.push(String(reason)));
  }
  return page.crashes.splice(0);
}
