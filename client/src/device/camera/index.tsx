import { ApiError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { type Asset, launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { mayUseCamera } from './permission';
import { type Camera, CameraError, type PickedPhoto } from './types';

/** The picker does the shrinking. A quality under 1 is what makes it write HEIC anew as JPEG, on both systems. */
const options: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: limits.photoSide,
  maxHeight: limits.photoSide,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function discard(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system clears that folder too, and may have done so already.
  }
}

/** What the picker cannot decode comes back as it was, with no size. */
function refusalOf({ width = 0, type = '', fileSize = 0 }: Asset): ApiError | undefined {
  // Android 8 and older cannot read HEIC, so there the server converts it.
  if (width <= 0 && !/hei[cf]/.test(type)) return new ApiError('not_a_picture');
  return fileSize > limits.photoBytes ? new ApiError('too_large', { limit: limits.photoBytes }) : undefined;
}

function photoOf(asset: Asset): PickedPhoto {
  const { uri, fileName: name = '' } = asset;
  return {
    name,
    async shrink() {
      if (!uri) throw new ApiError('not_a_picture');
      const refusal = refusalOf(asset);
      // The file is the picker's own copy, which would otherwise outlast a sign-out.
      if (!refusal) return { uri, close: () => discard(uri) };
      discard(uri);
      throw refusal;
    },
  };
}

export const camera: Camera = {
  async pickFromGallery(selectionLimit) {
    const { errorCode, assets = [] } = await launchImageLibrary({ ...options, selectionLimit });
    if (errorCode) throw new ApiError('not_a_picture');
    return assets.map(photoOf);
  },
  async takePhoto() {
    if (!(await mayUseCamera())) throw new CameraError('denied');
    const { errorCode, assets = [] } = await launchCamera(options);
    if (errorCode) throw new CameraError(errorCode === 'permission' ? 'denied' : 'unavailable');
    return assets.map(photoOf);
  },
  openSettings: () => Linking.openSettings(),
};
