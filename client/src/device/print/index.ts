import { printAsync } from 'expo-print';
import { type Print, pageOf } from './page';

// On iOS, closing the print dialog without printing counts as a failure.
export const print: Print = (title, body) => printAsync({ html: pageOf(title, body) }).catch(() => undefined);
