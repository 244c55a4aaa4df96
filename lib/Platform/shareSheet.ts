import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {Sharing} from '../../types/device';
import {getFileUri} from './Files/paths';

export const shareSheet: Omit<Sharing, 'saveToFiles'> = {
  shareText: async text => {
    await Share.open({message: text, failOnCancel: false});
  },
  shareFiles: async paths => {
    const {success} = await Share.open({
      urls: paths.map(getFileUri),
      failOnCancel: false,
    });
    // Most Android apps set no activity result, which the library reports as a cancellation.
    return success || Platform.OS === 'android';
  },
};
