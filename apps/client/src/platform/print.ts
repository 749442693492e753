import { printAsync } from 'expo-print';

/** Opens the system's print dialog on a page of HTML. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Only the web keeps a page once it is printed. */
export function forgetPrintedPage(): void {}
