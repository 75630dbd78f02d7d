import { printAsync } from 'expo-print';

/** expo-print's code for closing the print window on iOS, which is no failure. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export async function sendToPrinter(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === CANCELLED)
      return;
    throw error;
  }
}
