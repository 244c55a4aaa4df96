import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {clearSheets, useSheetStore} from '../../lib/Stores/sheetStore';
import {clearToasts} from '../../lib/Stores/toastStore';
import {ToastStack} from '../Common/ToastStack';
import {SheetFrame} from './SheetFrame';

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Renders sheets and toasts above `children`. They are ordinary views, because iOS cannot stack
 * sibling `Modal`s, or present a share sheet or picker while a `Modal` is being dismissed.
 */
export const OverlayHost = ({children}: OverlayHostProps): ReactElement => {
  const sheets = useSheetStore(state => state.sheets);
  const topSheet = sheets.filter(sheet => !sheet.isClosing).pop();
  // The stores outlive this host, which a crash screen replaces.
  useEffect(() => clearSheets, []);
  useEffect(() => clearToasts, []);
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={Boolean(topSheet)}
        style={styles.fill}>
        {children}
      </View>
      {/* A modal view hides its siblings from VoiceOver; this parent keeps the toasts reachable. */}
      <View collapsable={false} style={styles.sheets}>
        {sheets.map(sheet => (
          <SheetFrame
            key={sheet.id}
            sheet={sheet}
            isTopmost={sheet === topSheet}
          />
        ))}
      </View>
      <ToastStack isAtTop={Boolean(topSheet)} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  sheets: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
