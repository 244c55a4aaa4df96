import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {reportFailure} from '../Helpers/reportFailure';
import {showToast} from './toastStore';
import {useVault} from './vaultContext';

interface Action<Parameters extends unknown[]> {
  /** Has a stable identity and never rejects. Does nothing while an earlier call is pending. */
  run(...parameters: Parameters): Promise<void>;
  isBusy: boolean;
}

/** A failure shows a toast: the message of a `UserError`; any other error is logged and shows `fallbackMessage`. */
export const useAction = <Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  fallbackMessage = 'Something went wrong. Try again.',
): Action<Parameters> => {
  const vault = useVault();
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
        showToast({message: reportFailure(vault, error, fallbackMessage)});
      } finally {
        isPendingRef.current = false;
        setIsBusy(false);
      }
    },
    [fallbackMessage, vault],
  );

  return {run, isBusy};
};
