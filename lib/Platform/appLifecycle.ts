import type {AppState} from 'react-native';
import type {AppLifecycle} from '../../types/device';

export const createAppLifecycle = (appState: typeof AppState): AppLifecycle => {
  // iOS reports `inactive` while a system prompt, such as the paste prompt, covers the app.
  const isInForeground = () => appState.currentState !== 'background';

  return {
    isInForeground,
    subscribe: listener => {
      let wasInForeground = isInForeground();
      const subscription = appState.addEventListener('change', state => {
        if ((state !== 'background') !== wasInForeground) {
          wasInForeground = !wasInForeground;
          listener(wasInForeground);
        }
      });
      return () => subscription.remove();
    },
  };
};
