import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createTemporaryDirectory} from '../../support/testVault';
import {
  createFaultFixture,
  describeViolations,
  expectCompletion,
  expectConsistentState,
  FAULT_TEST_TIMEOUT_MS,
  type FaultFixture,
} from './faultFixture';
import {ScenarioRun} from './scenarioRun';
import {SCENARIO_NAMES} from './scenarios';
import type {SuspendedRun} from './suspendingProcess';
import {readVaultState} from './vaultState';

jest.setTimeout(FAULT_TEST_TIMEOUT_MS);

const runAndKillChild = async (scenarioName: string, fixture: FaultFixture) => {
  const child = fork(
    require.resolve('./suspendingProcess'),
    [
      scenarioName,
      fixture.preparedRoot,
      createTemporaryDirectory(),
      fixture.serverOrigin,
    ],
    {execArgv: ['--import', 'tsx']},
  );
  let suspendedRuns: SuspendedRun[] = [];
  child.on('message', (message: SuspendedRun[]) => {
    suspendedRuns = message;
    child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'exit');
  expect(signal).toBe('SIGKILL');
  expect(suspendedRuns.length).toBeGreaterThan(1);
  return suspendedRuns;
};

const expectRecovery = async (
  fixture: FaultFixture,
  {root, isAcknowledged}: SuspendedRun,
) => {
  expectConsistentState(fixture, readVaultState(root), isAcknowledged);
  const run = new ScenarioRun(fixture.scenario, root, fixture.serverOrigin);
  run.isAcknowledged = isAcknowledged;
  await expectCompletion(fixture, run).finally(() => run.close());
};

/** Kills the scenario at its Nth commit or file change, for every N. */
const findViolations = async (scenarioName: string) => {
  const fixture = await createFaultFixture(scenarioName);
  const suspendedRuns = await runAndKillChild(scenarioName, fixture);
  const violations: string[] = [];
  for (const [changeIndex, suspendedRun] of suspendedRuns.entries()) {
    violations.push(
      ...(await describeViolations(
        `changeIndex=${changeIndex}, call=${suspendedRun.callDescription}`,
        () => expectRecovery(fixture, suspendedRun),
      )),
    );
  }
  return violations;
};

test.each(SCENARIO_NAMES)(
  '%s loses nothing and completes after the process is killed',
  async scenarioName => {
    expect(await findViolations(scenarioName)).toEqual([]);
  },
);
