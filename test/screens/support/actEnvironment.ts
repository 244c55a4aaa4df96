import {registerCleanup} from '../../support/testVault';

/**
 * For a test of the running app. Real files, queries and timers update it at any time, so no `act`
 * can enclose them, and the test waits with `findBy` queries. This is React's setting for that case.
 */
export const disableActEnvironment = () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerCleanup(() => (globalThis.IS_REACT_ACT_ENVIRONMENT = true));
};
