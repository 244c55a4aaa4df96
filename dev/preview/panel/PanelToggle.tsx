import {useState, type ReactElement} from 'react';
import {Panel} from './Panel';

/** On a narrow window, a handle in the status bar shows the panel over the app. */
export const PanelToggle = (): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className="panel-toggle"
        aria-label="Preview panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Panel phoneWindow={window} />}
    </>
  );
};
