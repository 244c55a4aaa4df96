import {useCallback, useEffect, useRef, useState} from 'react';
import {CancellationError} from '../Helpers/cancellation';
import {reportFailure} from '../Helpers/reportFailure';
import {acquireKeepAwake} from './keepAwake';
import {useVault} from './vaultContext';

interface OperationControl<Progress> {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

export type OperationState<Progress, Result> =
  | {status: 'idle'}
  | {status: 'running'; progress: Progress | null}
  | {status: 'succeeded'; result: Result}
  | {status: 'failed'; message: string};

interface Operation<Progress, Result> {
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
  const vault = useVault();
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
      const releaseKeepAwake = acquireKeepAwake(vault);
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
        setState({
          status: 'failed',
          message: reportFailure(vault, error, fallbackMessage),
        });
        return undefined;
      } finally {
        releaseKeepAwake();
        controllerRef.current = null;
      }
    },
    [fallbackMessage, vault],
  );

  return {state, start, cancel};
};
