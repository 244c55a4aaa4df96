import type {ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToastStore} from '../../lib/Stores/toastStore';
import {SPACING} from '../../styles/metrics';
import {Toast} from './Toast';
import {useToastClearance} from './toastClearance';

interface ToastStackProps {
  /** Moves the toasts off the buttons of an open sheet. */
  isAtTop: boolean;
}

export const ToastStack = ({isAtTop}: ToastStackProps): ReactElement => {
  const toasts = useToastStore(state => state.toasts);
  const insets = useSafeAreaInsets();
  const clearance = useToastClearance();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View
        style={[
          styles.stack,
          isAtTop && styles.atTop,
          {
            paddingTop: insets.top + SPACING.sm,
            paddingBottom: insets.bottom + clearance,
            paddingLeft: insets.left + SPACING.page,
            paddingRight: insets.right + SPACING.page,
          },
        ]}>
        {toasts.map(toast => (
          <Toast key={toast.id} toast={toast} />
        ))}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  stack: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  atTop: {justifyContent: 'flex-start'},
});
