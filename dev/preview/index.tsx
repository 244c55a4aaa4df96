import {createRoot, type Root} from 'react-dom/client';
import {App} from '../../App';
import {startDevice} from './device';
import {PanelToggle} from './panel/PanelToggle';
import {Workbench} from './panel/Workbench';
import {runRestartAction} from './restartActions';
import {SystemLayer} from './SystemLayer';

/** From this window width on, the page shows a phone frame, which loads this same page. */
const WORKBENCH_MIN_WIDTH = 880;

const createRootAt = (elementId: string): Root =>
  createRoot(document.getElementById(elementId) as HTMLElement);

const showPhone = async (): Promise<void> => {
  // With `?automation`, the browser driver launches the app and there is no panel.
  const isAutomated = new URLSearchParams(location.search).has('automation');
  const device = await startDevice();

  const appRoot = createRootAt('app');
  const unsubscribe = device.system.subscribe(({isAppRunning}) => {
    if (isAppRunning) {
      unsubscribe();
      appRoot.render(<App dependencies={device.appDependencies} />);
    }
  });

  if (!isAutomated) {
    await runRestartAction(device);
  }
  createRootAt('system').render(
    <>
      <SystemLayer device={device} />
      {!isAutomated && window.parent === window && <PanelToggle />}
    </>,
  );
  window.device = device;
};

if (window.innerWidth >= WORKBENCH_MIN_WIDTH) {
  createRootAt('system').render(<Workbench />);
} else {
  showPhone();
}
