import type { BrowserDriver } from './browser-driver';

export async function chooseCsv({ page, press }: BrowserDriver, lines: string[]): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose file')]);
  await chooser.setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}
