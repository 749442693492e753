const frameId = 'print-frame';

export function forgetPrintedPage(): void {
  document.getElementById(frameId)?.remove();
}

/** expo-print would print the screen here, so the page is given a frame of its own. */
export async function printPage(html: string): Promise<void> {
  forgetPrintedPage();
  const frame = Object.assign(document.createElement('iframe'), { id: frameId, srcdoc: html, tabIndex: -1 });
  frame.setAttribute('aria-hidden', 'true');
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
