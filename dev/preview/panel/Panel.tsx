import {useEffect, useReducer, type ReactElement} from 'react';
import {restartDevice} from '../restartActions';
import {ActivitySection} from './ActivitySection';
import {ConditionsSection} from './ConditionsSection';
import {LinksSection} from './LinksSection';

/** The stand-ins do not announce their changes, and a relaunch replaces them. */
const REFRESH_INTERVAL_MS = 250;

interface PanelProps {
  phoneWindow: Window;
}

export const Panel = ({phoneWindow}: PanelProps): ReactElement => {
  const [, refresh] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const {device} = phoneWindow;
  return (
    <aside className="panel" aria-label="Preview controls" onChange={refresh}>
      <h1>Nuthatch preview</h1>
      <p>X is a local stand-in. Its people and posts are invented.</p>
      {device ? (
        <>
          <section>
            <h2>App</h2>
            <div className="row">
              <button
                onClick={() => restartDevice(phoneWindow, 'loadSampleVault')}>
                Load sample vault
              </button>
              <button onClick={() => restartDevice(phoneWindow, 'wipe')}>
                Wipe app data
              </button>
            </div>
            <div className="row">
              <button
                onClick={() =>
                  device.standIns.appLifecycle.setInForeground(false)
                }>
                Background
              </button>
              <button onClick={() => device.openApp()}>Foreground</button>
              <button onClick={() => restartDevice(phoneWindow, 'close')}>
                Close
              </button>
              <button onClick={() => restartDevice(phoneWindow, 'relaunch')}>
                Relaunch
              </button>
            </div>
          </section>
          <LinksSection device={device} />
          <ConditionsSection device={device} />
          <ActivitySection standIns={device.standIns} />
        </>
      ) : (
        <section>
          <p role="status">
            Starting the phone… The preview runs in one tab at a time.
          </p>
        </section>
      )}
    </aside>
  );
};
