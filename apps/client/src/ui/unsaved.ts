import { askToDiscard } from './ask';

/** For each form in front that holds something unsaved, how to throw that away. */
const unsavedForms = new Set<() => void>();
let isAsking = false;

/** Until the function that it gives is called, leaving asks first. */
export function holdUnsaved(discard: () => void): () => void {
  unsavedForms.add(discard);
  return () => void unsavedForms.delete(discard);
}

/** Goes at once, unless that would lose what she typed. One question covers a form and any dialog over it. */
export async function leave(go: () => unknown, stay?: () => void): Promise<void> {
  if (isAsking) return;
  if (unsavedForms.size > 0) {
    isAsking = true;
    const agreed = await askToDiscard();
    isAsking = false;
    if (!agreed) return stay?.();
    for (const discard of [...unsavedForms]) discard();
  }
  await go();
}
