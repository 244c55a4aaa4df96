import {useState, type ReactElement} from 'react';
import {Panel} from './Panel';

/** The app runs in a frame of phone size, so that its window dimensions are a phone's. */
export const Workbench = (): ReactElement => {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  return (
    <div className="workbench">
      <div className="phone-frame">
        <iframe
          ref={setFrame}
          title="Phone"
          src={location.href}
          allow="autoplay"
        />
      </div>
      {frame?.contentWindow && <Panel phoneWindow={frame.contentWindow} />}
    </div>
  );
};
