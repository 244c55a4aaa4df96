import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress`, if any, instead of navigating. */
export const useBackButton = (
  isEnabled: boolean,
  onPress: (() => void) | undefined,
): void => {
  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress?.();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isEnabled, onPress]);
};
