import {
  describeCall,
  isFileWrite,
  writePartially,
  type Call,
} from './callInterceptor';
import {
  createFaultFixture,
  describeViolations,
  expectCompletion,
  expectConsistentState,
  FAULT_TEST_TIMEOUT_MS,
  type FaultFixture,
} from './faultFixture';
import type {ScenarioRun} from './scenarioRun';
import {SCENARIO_NAMES} from './scenarios';
import {readVaultState} from './vaultState';

jest.setTimeout(FAULT_TEST_TIMEOUT_MS);

interface Fault {
  isEligible(call: Call): boolean;
  /** The effect that the call has before it rejects. */
  applyEffect?(call: Call): Promise<void>;
}

/** Resolves with the call that failed, or with null when the operation has no call at `faultIndex`. */
const performWithFault = async (
  run: ScenarioRun,
  fault: Fault,
  faultIndex: number,
) => {
  let callCount = 0;
  let failedCall: Call | null = null;
  await run
    .perform(async call => {
      if (!fault.isEligible(call) || callCount++ !== faultIndex) {
        return call.run();
      }
      failedCall = call;
      await fault.applyEffect?.(call);
      throw new Error(`Injected I/O error: faultIndex=${faultIndex}`);
    })
    .catch(error => {
      if (!failedCall) {
        throw error;
      }
    });
  return failedCall;
};

const expectRecovery = async (fixture: FaultFixture, run: ScenarioRun) => {
  const {scenario, initialState, finalState} = fixture;
  const {root} = run.dependencies;
  const state = readVaultState(root);
  expectConsistentState(fixture, state, run.isAcknowledged);
  if (scenario.isAtomic && scenario.operate && !run.isAcknowledged) {
    // The user was told that nothing changed.
    expect(state.userData).toEqual(initialState.userData);
  }
  await expectCompletion(fixture, run);

  await run.close();
  await run.launch();
  expect(readVaultState(root)).toEqual(finalState);
};

/** Fails the Nth eligible call of the scenario, for every N. */
const findViolations = async (scenarioName: string, fault: Fault) => {
  const fixture = await createFaultFixture(scenarioName);
  const violations: string[] = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const run = fixture.createRun();
    const failedCall = await performWithFault(run, fault, faultIndex);
    if (!failedCall) {
      await run.close();
      expect(faultIndex).toBeGreaterThan(0);
      return violations;
    }
    violations.push(
      ...(await describeViolations(
        `faultIndex=${faultIndex}, call=${describeCall(failedCall)}`,
        () => expectRecovery(fixture, run),
      )),
    );
    await run.close();
  }
};

test.each(SCENARIO_NAMES)(
  '%s loses nothing and completes when any one call fails without effect',
  async scenarioName => {
    const fault = {isEligible: () => true};

    expect(await findViolations(scenarioName, fault)).toEqual([]);
  },
);

// The other scenarios write to the database only.
test.each(['save', 'archive', 'snapshot', 'merge', 'overwrite', 'migration'])(
  '%s loses nothing and completes when any one write fails part-way',
  async scenarioName => {
    const fault = {isEligible: isFileWrite, applyEffect: writePartially};

    expect(await findViolations(scenarioName, fault)).toEqual([]);
  },
);
