import {useCallback, useEffect, useRef, useState} from 'react';
import {CancellationError} from '../Helpers/cancellation';
import {getUserMessage, UserError} from '../Helpers/userError';
import {useVault} from './vaultContext';

export interface OperationControl<Progress> {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

export type OperationState<Progress, Result> =
  | {status: 'idle'}
  | {status: 'running'; progress: Progress | null}
  | {status: 'succeeded'; result: Result}
  | {status: 'failed'; message: string};

export interface Operation<Progress, Result> {
  state: OperationState<Progress, Result>;
  /** Never rejects: resolves with undefined unless `work` succeeds. Does nothing while one runs. */
  start(
    work: (control: OperationControl<Progress>) => Promise<Result>,
  ): Promise<Result | undefined>;
  /** Aborts the signal, as unmounting does. */
  cancel(): void;
}

/** Tracks one long operation with progress. The screen stays awake while it runs. */
export const useOperation = <Progress, Result>(
  fallbackMessage: string,
): Operation<Progress, Result> => {
  const {logError, screenLock} = useVault();
  const [state, setState] = useState<OperationState<Progress, Result>>({
    status: 'idle',
  });
  const controllerRef = useRef<AbortController | null>(null);

  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const start = useCallback<Operation<Progress, Result>['start']>(
    async work => {
      if (controllerRef.current) {
        return undefined;
      }
      controllerRef.current = new AbortController();
      setState({status: 'running', progress: null});
      screenLock.setKeepAwake(true);
      try {
        const result = await work({
          signal: controllerRef.current.signal,
          onProgress: progress => setState({status: 'running', progress}),
        });
        setState({status: 'succeeded', result});
        return result;
      } catch (error) {
        if (error instanceof CancellationError) {
          setState({status: 'idle'});
          return undefined;
        }
        if (!(error instanceof UserError)) {
          logError(error);
        }
        setState({
          status: 'failed',
          message: getUserMessage(error, fallbackMessage),
        });
        return undefined;
      } finally {
        screenLock.setKeepAwake(false);
        controllerRef.current = null;
      }
    },
    [fallbackMessage, logError, screenLock],
  );

  return {state, start, cancel};
};
