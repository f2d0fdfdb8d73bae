import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import {Failure} from '../../tasks/Failure';
import type {Photos} from '../files';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const LONGEST_SIDE_PX = 2048;
const FIRST_ANDROID_WITH_SCOPED_STORAGE = 29;

/** A quality below 1 makes the picker re-encode, which turns HEIC into JPEG. */
const REENCODED: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.9,
  maxWidth: LONGEST_SIDE_PX,
  maxHeight: LONGEST_SIDE_PX,
  assetRepresentationMode: 'compatible',
};

const PICKER_FAILURES: Record<ErrorCode, string> = {
  camera_unavailable: 'There is no camera here. Choose a photo instead.',
  permission: 'Allow Stridekin to use the camera and photos in Settings.',
  others: 'That photo could not be opened. Try another.',
};

export const photos: Photos = {
  async pick(source) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, errorCode} = await launch(REENCODED);
    if (errorCode) {
      throw new Failure(PICKER_FAILURES[errorCode]);
    }
    const photo = assets?.[0];
    if (!photo?.uri) {
      return null;
    }
    const mimeType = photo.type?.replace('image/jpg', 'image/jpeg') ?? '';
    if (!PHOTO_TYPES.includes(mimeType)) {
      throw new Failure('Choose a JPEG, PNG or WebP photo.');
    }
    return {
      uri: photo.uri,
      name: photo.fileName ?? 'photo',
      mimeType,
      sizeBytes: photo.fileSize ?? null,
    };
  },

  async saveToLibrary(image) {
    if (
      Platform.OS === 'android' &&
      Platform.Version < FIRST_ANDROID_WITH_SCOPED_STORAGE
    ) {
      await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
    }
    try {
      await CameraRoll.saveAsset(image.uri, {type: 'photo'});
    } catch {
      throw new Failure(
        'The picture was not saved. Check in Settings that Stridekin may add to your photos.',
      );
    }
  },
};
