import type {Clock} from '../../types/device';

export const waitForDelay = (clock: Clock, delayMs: number): Promise<void> =>
  new Promise(resolve => clock.setTimer(resolve, delayMs));
