import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {getUserMessage} from '../Helpers/userError';
import {showToast} from './toastStore';

interface Action<Parameters extends unknown[]> {
  /** Has a stable identity and never rejects. Does nothing while an earlier call is pending. */
  run(...parameters: Parameters): Promise<void>;
  isBusy: boolean;
}

/** A failure shows a toast: the message of a `UserError`, otherwise `fallbackMessage`. */
export const useAction = <Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  fallbackMessage = 'Something went wrong. Try again.',
): Action<Parameters> => {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` has been rendered.
  const isPendingRef = useRef(false);
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const run = useCallback(
    async (...parameters: Parameters) => {
      if (isPendingRef.current) {
        return;
      }
      isPendingRef.current = true;
      setIsBusy(true);
      try {
        await actionRef.current(...parameters);
      } catch (error) {
        showToast({message: getUserMessage(error, fallbackMessage)});
      } finally {
        isPendingRef.current = false;
        setIsBusy(false);
      }
    },
    [fallbackMessage],
  );

  return {run, isBusy};
};
