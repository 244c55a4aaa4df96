import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {ScreenLock} from '../../types/device';

export const screenLock: ScreenLock = {
  setKeepAwake: isKeptAwake =>
    isKeptAwake ? activateKeepAwake() : deactivateKeepAwake(),
};
