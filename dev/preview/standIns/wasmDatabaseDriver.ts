import type {
  DatabaseDriver,
  SqlResult,
  SqlValue,
} from '../../../types/database';

interface WorkerReply {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}

export interface WasmDatabaseDriver extends DatabaseDriver {
  removeAll(): Promise<void>;
  /** The pool has no locks, so this uses the database's open connection when there is one. */
  execute(
    name: string,
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<SqlResult>;
}

const getAttachPath = (name: string): string => `/${name}`;

/** Resolves once the worker has loaded SQLite, so the driver needs no network afterwards. */
export const createWasmDatabaseDriver =
  async (): Promise<WasmDatabaseDriver> => {
    const worker = new Worker('/preview/databaseWorker.js', {type: 'module'});
    const replyHandlers = new Map<number, (reply: WorkerReply) => void>();
    let nextRequestId = 0;
    let nextConnectionId = 0;

    worker.onmessage = ({data: reply}: MessageEvent<WorkerReply>) => {
      replyHandlers.get(reply.requestId)?.(reply);
      replyHandlers.delete(reply.requestId);
    };

    const sendCommand = <Result = void>(
      command: string,
      ...commandArguments: unknown[]
    ) =>
      new Promise<Result>((resolve, reject) => {
        const requestId = nextRequestId++;
        replyHandlers.set(requestId, ({result, errorMessage}) =>
          errorMessage === undefined
            ? resolve(result as Result)
            : reject(new Error(errorMessage)),
        );
        worker.postMessage({requestId, command, commandArguments});
      });

    await sendCommand('waitUntilReady');
    return {
      getAttachPath,
      open: async name => {
        const connectionId = nextConnectionId++;
        await sendCommand('open', connectionId, getAttachPath(name));
        return {
          execute: (sql, parameters = []) =>
            sendCommand<SqlResult>('execute', connectionId, sql, parameters),
          close: () => sendCommand('close', connectionId),
        };
      },
      listNames: () => sendCommand<string[]>('listNames'),
      getSize: name => sendCommand<number>('getSize', getAttachPath(name)),
      rename: (name, newName) =>
        sendCommand('rename', getAttachPath(name), getAttachPath(newName)),
      remove: name => sendCommand('remove', getAttachPath(name)),
      execute: (name, sql, parameters) =>
        sendCommand<SqlResult>(
          'executeOnPath',
          getAttachPath(name),
          sql,
          parameters,
        ),
      removeAll: () => sendCommand('removeAll'),
    };
  };
