import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {PhotoLibrary} from '../../types/device';
import {getFileUri} from './Files/paths';

/** From this level on, an app adds media without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const photoLibrary: PhotoLibrary = {
  requestAddPermission: async () => {
    if (
      Platform.OS === 'android' &&
      Platform.Version >= SCOPED_STORAGE_API_LEVEL
    ) {
      return true;
    }
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
        : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
    );
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  },
  // The `album` option would read the library, which add-only access does not allow.
  addFile: async (path, type) => {
    await CameraRoll.saveAsset(getFileUri(path), {type});
  },
};
