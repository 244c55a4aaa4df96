import type {Device} from './device';

const STORAGE_KEY = 'deviceState';

const readDeviceState = ({conditions, faults, network, standIns}: Device) => ({
  conditions,
  faults,
  networkType: network.selectedType,
  clipboard: {text: standIns.clipboard.text},
  cloudDrive: {
    kind: standIns.cloudDrive.kind,
    isAvailable: standIns.cloudDrive.isAvailable,
  },
  notifications: {
    permission: standIns.notifications.permission,
    isRequestGranted: standIns.notifications.isRequestGranted,
  },
  photoLibrary: {
    isPermissionGranted: standIns.photoLibrary.isPermissionGranted,
  },
});

/** Restores what a phone keeps when an app is killed, and stores it again when the page unloads. */
export const persistDeviceState = async (device: Device): Promise<void> => {
  const storedText = sessionStorage.getItem(STORAGE_KEY);
  const state: ReturnType<typeof readDeviceState> = storedText
    ? JSON.parse(storedText)
    : readDeviceState(device);
  Object.assign(device.conditions, state.conditions);
  device.faults = state.faults;
  for (const name of [
    'clipboard',
    'cloudDrive',
    'notifications',
    'photoLibrary',
  ] as const) {
    Object.assign(device.standIns[name], state[name]);
  }
  await device.network.selectType(state.networkType);
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(readDeviceState(device)),
    ),
  );
};
