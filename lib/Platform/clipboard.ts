import type NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard, Clock} from '../../types/device';
import {waitForDelay} from './delay';

const WINDOW_FOCUS_DELAY_MS = 400;

export const createIosClipboard = (
  clipboard: typeof NativeClipboard,
): Clipboard => ({
  mayContainUrl: async () => (await clipboard.hasWebURL()) === true,
  readText: () => clipboard.getString(),
});

export const createAndroidClipboard = (
  clipboard: typeof NativeClipboard,
  clock: Clock,
): Clipboard => ({
  mayContainUrl: async () => true,
  readText: async () => {
    let text = await clipboard.getString();
    // Android returns nothing until the window has focus, which follows the `active` state.
    if (text === '') {
      await waitForDelay(clock, WINDOW_FOCUS_DELAY_MS);
      text = await clipboard.getString();
    }
    // The module converts the absent text of a non-text clip to the string "null".
    return text === 'null' ? '' : text;
  },
});
