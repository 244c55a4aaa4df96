import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from './ConfirmSheet';

interface LeaveConfirmationProps {
  title: string;
  message: string;
  confirmLabel?: string;
  cancelLabel?: string;
}

/** While it is mounted in the focused screen, a navigation that removes the screen asks first. */
export const LeaveConfirmation = ({
  confirmLabel = 'Leave',
  cancelLabel = 'Stay',
  ...sheetProps
}: LeaveConfirmationProps): ReactElement | null => {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(useIsFocused(), ({data}) => setLeaveAction(data.action));
  return (
    leaveAction && (
      <ConfirmSheet
        {...sheetProps}
        isVisible
        onClose={() => setLeaveAction(null)}
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        isDanger
        onConfirm={() => navigation.dispatch(leaveAction)}
      />
    )
  );
};
