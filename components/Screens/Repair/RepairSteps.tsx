import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type {ReactElement} from 'react';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';

export const RepairSteps = (): ReactElement => (
  <RowGroup>
    <Row
      icon={faClockRotateLeft}
      title="Restores lost posts"
      subtitle="From your snapshots and from the files that are still on this phone"
    />
    <Row
      icon={faLink}
      title="Reconnects media"
      subtitle="Matches videos and photos to their posts, and lists the ones that are gone"
    />
    <Row
      icon={faShieldHalved}
      title="Loses nothing"
      subtitle="Your posts and files stay, and posts you deleted with their media don't come back"
    />
  </RowGroup>
);
