import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import type { Scanner } from './types';

export const scanner: Scanner = {
  readPhoto: async (uri) => (await BarcodeScanning.scan(uri))[0]?.value,
};
