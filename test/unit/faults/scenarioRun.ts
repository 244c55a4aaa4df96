import {UNDO_DURATION_MS} from '../../../lib/Services/Posts/deletePosts';
import {loadSettings} from '../../../lib/Services/settings';
import {
  startVaultSession,
  type VaultSession,
} from '../../../lib/Services/Vault/vaultSession';
import {
  createNodeDependencies,
  type NodeDependencies,
} from '../../support/nodeDependencies';
import {interceptCalls, type CallHandler} from './callInterceptor';
import type {Scenario} from './scenarios';

/** Later than every timestamp of a prepared vault. */
const RUN_DATE = '2027-01-10T13:00:00.000Z';

/** One step for the undo time, and one for the retry of a background step that failed. */
const CLOCK_STEP_COUNT = 2;

/** The app on the files under `root`, performing the operation of one scenario. */
export class ScenarioRun {
  /** True once the operation has reported success to its caller. */
  isAcknowledged = false;
  readonly dependencies: NodeDependencies;
  private session: VaultSession | null = null;
  private handleCall: CallHandler | undefined;

  constructor(
    private readonly scenario: Scenario,
    root: string,
    serverOrigin: string,
  ) {
    this.dependencies = interceptCalls(
      createNodeDependencies(root, serverOrigin),
      call => this.handleCall?.(call) ?? call.run(),
    );
    this.dependencies.clock.setDate(RUN_DATE);
  }

  /** Runs the operation and the background work that follows it. `handleCall` gets their calls. */
  async perform(handleCall?: CallHandler) {
    const {operate} = this.scenario;
    await (operate ? this.launch() : this.close());
    this.handleCall = handleCall;
    try {
      if (!operate) {
        await this.launch();
      } else if (!this.isAcknowledged) {
        await operate(this.session.vault);
        this.isAcknowledged = true;
      }
    } finally {
      await this.finishBackgroundWork();
      this.handleCall = undefined;
    }
  }

  /** Does nothing while the vault is open. */
  async launch() {
    this.session ??= await startVaultSession(
      this.dependencies,
      await loadSettings(this.dependencies),
      this.scenario.migrations,
    );
    await this.session.waitUntilIdle();
  }

  async close() {
    await this.session?.close();
    this.session = null;
  }

  private async finishBackgroundWork() {
    await this.session?.waitUntilIdle();
    for (let stepIndex = 0; stepIndex < CLOCK_STEP_COUNT; stepIndex += 1) {
      this.dependencies.clock.advanceBy(UNDO_DURATION_MS);
      await this.session?.waitUntilIdle();
    }
  }
}
