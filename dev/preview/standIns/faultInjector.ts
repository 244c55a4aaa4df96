import {MigrationFailure} from '../../../lib/Services/Repair/startupErrors';
import type {DatabaseConnection} from '../../../types/database';
import type {ServiceDependencies} from '../../../types/dependencies';

type FaultTargets = Omit<
  ServiceDependencies,
  'appLifecycle' | 'clock' | 'logError' | 'networkMonitor' | 'screenLock'
> & {
  database: DatabaseConnection;
};

/** For example `databaseDriver.open`, `database.execute` or `fileSystem.download`. */
type MethodPath = {
  [
    Target in keyof FaultTargets
  ]: `${Target}.${keyof FaultTargets[Target] & string}`;
}[keyof FaultTargets];

export interface Fault {
  /** An asynchronous method. */
  method: MethodPath;
  /** A call that hangs continues when the faults are cleared. */
  behavior: 'fail' | 'hang';
  /** Limits the fault to calls whose arguments, as JSON, match this regular expression. */
  argumentPattern?: string;
  /** The message with which a failing call rejects. */
  message?: string;
  /** Rejects with a `MigrationFailure`. Schema 1 has no upgrade that could fail by itself. */
  isMigrationFailure?: boolean;
}

export interface FaultInjector {
  /** Returns `target` with the current faults applied to its methods. */
  wrapTarget<Name extends keyof FaultTargets>(
    name: Name,
    target: FaultTargets[Name],
  ): FaultTargets[Name];
  resumeHangingCalls(): void;
}

export const createFaultInjector = (
  getFaults: () => readonly Fault[],
): FaultInjector => {
  const hangingCallResolvers: (() => void)[] = [];

  const callWithFaults = (
    method: string,
    callArguments: unknown[],
    callMethod: () => unknown,
  ) => {
    const fault = getFaults().find(
      candidate =>
        candidate.method === method &&
        new RegExp(candidate.argumentPattern ?? '').test(
          JSON.stringify(callArguments),
        ),
    );
    if (!fault) {
      return callMethod();
    }
    if (fault.behavior === 'fail') {
      const error = new Error(
        fault.message ?? `Injected fault: method=${method}`,
      );
      return Promise.reject(
        fault.isMigrationFailure ? new MigrationFailure(error) : error,
      );
    }
    return new Promise<void>(resolve =>
      hangingCallResolvers.push(resolve),
    ).then(callMethod);
  };

  return {
    wrapTarget: (name, target) =>
      new Proxy(target, {
        get: (_target, key) => {
          const member: unknown = Reflect.get(target, key);
          if (typeof member !== 'function') {
            return member;
          }
          return (...callArguments: unknown[]) =>
            callWithFaults(`${name}.${String(key)}`, callArguments, () =>
              member.apply(target, callArguments),
            );
        },
      }),
    resumeHangingCalls: () =>
      hangingCallResolvers.splice(0).forEach(resolve => resolve()),
  };
};
