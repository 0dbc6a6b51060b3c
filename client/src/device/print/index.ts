import { printAsync } from 'expo-print';
import { type Print, pageOf } from './page';

export const print: Print = (title, body) =>
  printAsync({ html: pageOf(title, body) }).catch((error: { code?: string }) => {
    // On iOS, closing the print dialog without printing counts as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
