import {NavigationContext} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';
import {markSheetClosing, upsertSheet} from '../../lib/Stores/sheetStore';

export interface SheetPortalProps {
  isVisible: boolean;
  /** Called for a drag, the backdrop, Back, and when the screen loses focus. Without it the user cannot dismiss the sheet. */
  onClose?(): void;
  children: ReactNode;
}

/**
 * Mounts `children` in `OverlayHost` while `isVisible`, so they see the contexts above the host only.
 * Props reach them one commit late, which moves the cursor of a controlled text input: keep the
 * state of an input in a component inside the portal.
 */
export const SheetPortal = ({
  isVisible,
  ...props
}: SheetPortalProps): ReactElement | null =>
  isVisible ? <VisibleSheet {...props} /> : null;

const VisibleSheet = ({
  onClose,
  children,
}: Omit<SheetPortalProps, 'isVisible'>): null => {
  const id = useId();
  const navigation = useContext(NavigationContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => markSheetClosing(id);
  }, [id]);

  useLayoutEffect(
    () => upsertSheet({id, content: children, onClose, isClosing: false}),
    [id, children, onClose],
  );

  useEffect(
    () => navigation?.addListener('blur', () => onClose?.()),
    [navigation, onClose],
  );

  return null;
};
