import fs from 'node:fs';
import {PHOTO_ID} from '../../support/backupFixtures';
import {
  createTemporaryDirectory,
  createTestVault,
} from '../../support/testVault';
import {ScenarioRun} from './scenarioRun';
import {SCENARIOS} from './scenarios';
import {readVaultState, type VaultState} from './vaultState';

/** Each test runs its scenario up to several hundred times. */
export const FAULT_TEST_TIMEOUT_MS = 300_000;

/** A prepared vault, with its states before and after the operation when nothing fails. */
export const createFaultFixture = async (scenarioName: string) => {
  const scenario = SCENARIOS[scenarioName];
  const vault = await createTestVault({postIds: [PHOTO_ID]});
  await scenario.prepare?.(vault);
  await vault.waitUntilIdle();
  await vault.closeSession();
  const {root: preparedRoot, server} = vault;

  const createRun = () => {
    const root = createTemporaryDirectory();
    fs.cpSync(preparedRoot, root, {recursive: true});
    return new ScenarioRun(scenario, root, server.origin);
  };

  const referenceRun = createRun();
  const initialState = readVaultState(referenceRun.dependencies.root);
  await referenceRun.perform();
  await referenceRun.close();
  const finalState = readVaultState(referenceRun.dependencies.root);
  expect(finalState.states).toEqual(scenario.expectedStates);
  expect(finalState).not.toEqual(initialState);

  return {
    scenario,
    preparedRoot,
    serverOrigin: server.origin,
    createRun,
    initialState,
    finalState,
  };
};

export type FaultFixture = Awaited<ReturnType<typeof createFaultFixture>>;

const listPostIds = ({userData}: VaultState) =>
  userData.posts.map(post => post.id);

const computeIntersection = (first: string[], second: string[]) =>
  first.filter(value => second.includes(value));

/** What must hold at any moment of the operation. */
export const expectConsistentState = (
  {scenario, initialState, finalState}: FaultFixture,
  state: VaultState,
  isAcknowledged: boolean,
) => {
  expect(state).toMatchObject({
    integrityCheck: 'ok',
    foreignKeyViolations: [],
    damagedSnapshots: [],
    setAsideDatabaseNames: [],
  });

  const committedPostIds = isAcknowledged
    ? listPostIds(finalState)
    : computeIntersection(listPostIds(initialState), listPostIds(finalState));
  expect(listPostIds(state)).toEqual(expect.arrayContaining(committedPostIds));

  const committedPaths = [
    ...computeIntersection(
      Object.keys(initialState.checksumsByPath),
      Object.keys(finalState.checksumsByPath),
    ),
    ...state.media
      .filter(item => item.status === 'done')
      .map(item => `media/${item.localPath}`),
  ];
  expect(Object.keys(state.checksumsByPath)).toEqual(
    expect.arrayContaining(committedPaths),
  );
  // A partial file under a final name has a checksum that neither state has.
  expect({
    ...initialState.checksumsByPath,
    ...finalState.checksumsByPath,
  }).toMatchObject(state.checksumsByPath);

  if (scenario.isAtomic) {
    const allowedStates = isAcknowledged
      ? [finalState]
      : [initialState, finalState];
    expect(allowedStates.map(({userData}) => userData)).toContainEqual(
      state.userData,
    );
  }
};

/** Repeats the operation only if the user was not told that it succeeded. */
export const expectCompletion = async (
  {finalState}: FaultFixture,
  run: ScenarioRun,
) => {
  const {loggedErrors, root} = run.dependencies;
  loggedErrors.splice(0);
  await run.perform();
  expect(readVaultState(root)).toEqual(finalState);
  expect(loggedErrors).toEqual([]);
};

/** Resolves with one description when `check` rejects, so that a test reports every failing call at once. */
export const describeViolations = (
  callDescription: string,
  check: () => Promise<void>,
): Promise<string[]> =>
  check().then(
    () => [],
    error => [`${callDescription}: ${error.message} ${error.cause ?? ''}`],
  );
