import fs from 'node:fs';
import {
  describeCall,
  isDurableChange,
  isFileWrite,
  writePartially,
} from './callInterceptor';
import {ScenarioRun} from './scenarioRun';
import {SCENARIOS} from './scenarios';

// The child process of killedProcess.test.ts. Starting Node is slow, so one process runs the
// scenario on many copies of the vault, suspends each at another call, and waits to be killed.

export interface SuspendedRun {
  root: string;
  /** Null for the last run, which ended before it was suspended. */
  callDescription: string | null;
  isAcknowledged: boolean;
}

const [scenarioName, preparedRoot, outputDirectory, serverOrigin] =
  process.argv.slice(2);

/** Keeps the suspended runs reachable: garbage collection would close their databases. */
const runs: ScenarioRun[] = [];

/** Suspends the Nth durable change, half-way if it writes a file, and every call after it. */
const runUntilChange = async (changeIndex: number): Promise<SuspendedRun> => {
  const root = `${outputDirectory}/${changeIndex}`;
  fs.cpSync(preparedRoot, root, {recursive: true});
  const run = new ScenarioRun(SCENARIOS[scenarioName], root, serverOrigin);
  runs.push(run);
  let changeCount = 0;
  const callDescription = await new Promise<string | null>(
    (resolve, reject) => {
      run
        .perform(async call => {
          if (isDurableChange(call) && changeCount++ === changeIndex) {
            if (isFileWrite(call)) {
              await writePartially(call);
            }
            resolve(describeCall(call));
          }
          return changeCount > changeIndex ? new Promise(() => {}) : call.run();
        })
        .then(() => resolve(null), reject);
    },
  );
  return {root, callDescription, isAcknowledged: run.isAcknowledged};
};

const suspendAllRuns = async () => {
  const suspendedRuns: SuspendedRun[] = [];
  do {
    suspendedRuns.push(await runUntilChange(suspendedRuns.length));
  } while (suspendedRuns.at(-1).callDescription !== null);
  process.send(suspendedRuns);
};

// The listener keeps the process alive until the test kills it, and ends it if the test ends first.
process.on('disconnect', () => process.exit(1));
suspendAllRuns();
