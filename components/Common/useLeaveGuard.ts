import {usePreventRemove} from '@react-navigation/native';
import {showToast} from '../../lib/Stores/toastStore';

/** Keeps the screen open during an operation that cannot be cancelled, so that its outcome is seen. */
export const useLeaveGuard = (isRunning: boolean): void =>
  usePreventRemove(isRunning, () =>
    showToast({message: 'You can leave when this has finished'}),
  );
