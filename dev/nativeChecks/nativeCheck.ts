import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export interface NativeCheck {
  /** States what holds when the check passes. */
  name: string;
  /** Throws on failure. `scratchDirectory` is outside the project and is removed afterwards. */
  run(scratchDirectory: string): void | Promise<void>;
}

export const PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves with the standard output; a rejection contains the standard error. */
export const runCommand = async (
  executable: string,
  commandArguments: string[],
): Promise<string> => {
  const {stdout} = await promisify(execFile)(executable, commandArguments, {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
};

export const runReactNative = (commandArguments: string[]): Promise<string> =>
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...commandArguments,
  ]);
