import {useSyncExternalStore, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Device} from './device';

interface SystemLayerProps {
  device: Device;
}

const StatusBar = ({device}: SystemLayerProps): ReactElement => {
  const {networkMonitor} = device.standIns;
  const networkType = useSyncExternalStore(
    networkMonitor.subscribe,
    () => networkMonitor.networkType,
  );
  return (
    <div className="status-bar" aria-hidden>
      <span className="time" />
      <svg viewBox="0 0 18 12" opacity={networkType === 'none' ? 0.25 : 1}>
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
      </svg>
      {networkType === 'wifi' && (
        <svg viewBox="0 0 17 12">
          <path d="M8.5 12 0 3.5a12 12 0 0 1 17 0z" />
        </svg>
      )}
      <svg viewBox="0 0 26 12">
        <rect width="23" height="12" rx="3.5" />
        <rect x="24" y="4" width="2" height="4" rx="1" />
      </svg>
    </div>
  );
};

/** What the operating system draws: the bars, the home screen and the share target's sheet. */
export const SystemLayer = ({device}: SystemLayerProps): ReactElement => {
  const {appLifecycle} = device.standIns;
  const {isAppRunning, shareSheetMessage} = useStore(device.system);
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, () =>
    appLifecycle.isInForeground(),
  );
  return (
    <>
      {!(isAppRunning && isInForeground) && (
        <div className="home-screen">
          <button aria-label="Open Nuthatch" onClick={() => device.openApp()}>
            <span className="app-icon">N</span>
            Nuthatch
          </button>
        </div>
      )}
      {shareSheetMessage && (
        <div className="system-sheet-backdrop">
          <div
            className="system-sheet"
            role="dialog"
            aria-label="Share to Nuthatch">
            <h2>Nuthatch</h2>
            <p>{shareSheetMessage}</p>
            <button
              onClick={() => device.system.setState({shareSheetMessage: null})}>
              Done
            </button>
          </div>
        </div>
      )}
      <StatusBar device={device} />
      <div className="home-indicator" />
    </>
  );
};
