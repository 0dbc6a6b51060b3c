import { limits } from '@classroom/contract/limits';
import { Linking } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { type Camera, CameraError, type PickedPhoto } from './types';

/** The picker does the shrinking, and `compatible` has it hand over JPEG in place of HEIC. */
const options: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: limits.photoSide,
  maxHeight: limits.photoSide,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function photosIn({ errorCode, assets = [] }: ImagePickerResponse): PickedPhoto[] {
  if (errorCode) throw new CameraError(errorCode === 'permission' ? 'denied' : 'unavailable');
  return assets.flatMap(({ uri, fileName = '' }) =>
    uri ? [{ name: fileName, shrink: async () => ({ uri, close: () => undefined }) }] : [],
  );
}

export const camera: Camera = {
  pickFromGallery: async (selectionLimit) => photosIn(await launchImageLibrary({ ...options, selectionLimit })),
  takePhoto: async () => photosIn(await launchCamera(options)),
  openSettings: () => Linking.openSettings(),
};
