import fs from 'node:fs';
import type {DatabaseConnection} from '../../../types/database';
import type {NodeDependencies} from '../../support/nodeDependencies';

const SYNCHRONOUS_METHODS = ['getFileUri', 'getAttachPath'];

const DESTINATION_GETTERS = {
  writeText: ([path]) => path,
  appendBase64: ([path]) => path,
  copyFile: ([, destinationPath]) => destinationPath,
  download: ([request]) => request.destinationPath,
};

/** One call to the file system, the database driver or a connection. */
export interface Call {
  method: string;
  parameters: unknown[];
  run(): Promise<unknown>;
}

export type CallHandler = (call: Call) => Promise<unknown>;

const interceptMethods = <Target extends object>(
  target: Target,
  handleCall: CallHandler,
): Target =>
  Object.fromEntries(
    Object.entries(target).map(([method, member]) => [
      method,
      typeof member === 'function' && !SYNCHRONOUS_METHODS.includes(method)
        ? (...parameters) =>
            handleCall({method, parameters, run: () => member(...parameters)})
        : member,
    ]),
  ) as Target;

/** `fsync` matters on a power loss only, which no test here causes, and it would dominate their time. */
const disableFlushing = (
  connection: DatabaseConnection,
): DatabaseConnection => ({
  ...connection,
  execute: (sql, parameters) =>
    connection.execute(
      sql.startsWith('PRAGMA synchronous') ? 'PRAGMA synchronous = OFF' : sql,
      parameters,
    ),
});

/** Returns `dependencies` with every asynchronous file and database call passed to `handleCall`. */
export const interceptCalls = (
  dependencies: NodeDependencies,
  handleCall: CallHandler,
): NodeDependencies => ({
  ...dependencies,
  fileSystem: interceptMethods(dependencies.fileSystem, handleCall),
  databaseDriver: interceptMethods(
    {
      ...dependencies.databaseDriver,
      open: async name =>
        interceptMethods(
          disableFlushing(await dependencies.databaseDriver.open(name)),
          handleCall,
        ),
    },
    handleCall,
  ),
});

export const describeCall = ({method, parameters}: Call) =>
  `${method}(${
    JSON.stringify(parameters[0])
      ?.replace(/(\\n|\s)+/g, ' ')
      .slice(0, 160) ?? ''
  })`;

export const isFileWrite = ({method}: Call) => method in DESTINATION_GETTERS;

/** True for a call that changes a file or commits a transaction. */
export const isDurableChange = (call: Call) =>
  isFileWrite(call) ||
  ['moveFile', 'remove', 'rename'].includes(call.method) ||
  call.parameters[0] === 'COMMIT';

/** Runs a file write and leaves the first half of the file. */
export const writePartially = async (call: Call) => {
  await call.run();
  const path = DESTINATION_GETTERS[call.method](call.parameters);
  fs.truncateSync(path, Math.floor(fs.statSync(path).size / 2));
};
