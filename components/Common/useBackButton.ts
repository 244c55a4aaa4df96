import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress`, if any, instead of navigating. */
export const useBackButton = (
  isEnabled: boolean,
  onPress: (() => void) | undefined,
): void => {
  // The latest subscriber is asked first, so a new `onPress` must not subscribe again.
  const handlePress = useEffectEvent(() => onPress?.());
  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handlePress();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
};
