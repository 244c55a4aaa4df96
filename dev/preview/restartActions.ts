import type {Device} from './device';

const STORAGE_KEY = 'restartAction';

/** What the panel does after the reload that kills the app. */
const RESTART_ACTIONS = {
  close: async () => {},
  relaunch: async (device: Device) => device.openApp(),
  loadSampleVault: async (device: Device) => {
    await device.vaultSetup.loadSampleVault();
    device.openApp();
  },
  wipe: async (device: Device) => {
    await device.wipe();
    device.openApp();
  },
};

export type RestartAction = keyof typeof RESTART_ACTIONS;

export const restartDevice = (
  phoneWindow: Window,
  action: RestartAction,
): void => {
  sessionStorage.setItem(STORAGE_KEY, action);
  phoneWindow.location.reload();
};

/** A reload that the panel did not ask for is a relaunch. */
export const runRestartAction = (device: Device): Promise<void> => {
  const action = (sessionStorage.getItem(STORAGE_KEY) ??
    'relaunch') as RestartAction;
  sessionStorage.removeItem(STORAGE_KEY);
  return RESTART_ACTIONS[action](device);
};
