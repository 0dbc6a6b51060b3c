import BarcodeScanning, { BarcodeFormat } from '@react-native-ml-kit/barcode-scanning';
import type { Scanner } from './types';

export const scanner: Scanner = {
  // It reads every kind of barcode in the picture, such as that of a book on the same desk.
  readPhoto: async (uri) =>
    (await BarcodeScanning.scan(uri)).find(({ format }) => format === BarcodeFormat.QR_CODE)?.value,
};
