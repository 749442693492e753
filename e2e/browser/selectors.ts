export const controls =
  'button, a, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';

/** Only the newest dialog can be used, and the page only while no dialog is open. */
export const usableArea = '[role=dialog]:not(:has([role=dialog])), body:not(:has([role=dialog])) #root';
