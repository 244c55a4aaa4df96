import {useEffect, useState} from 'react';
import {Keyboard, Platform, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** In points at a font scale of 1. Below it, a header, a footer and the keyboard leave no space for a field. */
const MIN_WINDOW_HEIGHT_FOR_FOOTER = 480;

interface KeyboardLayout {
  /** The bottom of the safe area; 0 while the keyboard covers it. */
  bottomInset: number;
  /** False while the keyboard is open in landscape or with large text. A footer then scrolls with the body. */
  canPinFooter: boolean;
}

export const useKeyboardLayout = (): KeyboardLayout => {
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    // The events that `KeyboardAvoidingView` follows. Android has no `will` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () =>
        setIsKeyboardVisible(true),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () =>
        setIsKeyboardVisible(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return {
    bottomInset: isKeyboardVisible ? 0 : insets.bottom,
    canPinFooter:
      !isKeyboardVisible || height / fontScale >= MIN_WINDOW_HEIGHT_FOR_FOOTER,
  };
};
