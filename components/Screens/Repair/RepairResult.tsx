import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type {ReactElement} from 'react';
import {formatCount, formatNumber} from '../../../lib/Helpers/formatting';
import type {RepairSummary} from '../../../types/snapshot';
import {CountTiles} from '../../Common/CountTiles';
import {StatusHeading} from '../../Common/StatusHeading';
import {useAnnouncement} from '../../Common/useAnnouncement';

interface RepairResultProps {
  summary: RepairSummary;
}

export const RepairResult = ({
  summary: {restoredCount, reconnectedCount, missingCount},
}: RepairResultProps): ReactElement => {
  const sentence = [
    `${formatCount(restoredCount, 'entry', 'entries')} restored`,
    `${formatCount(reconnectedCount, 'media file')} reconnected`,
    `${formatNumber(missingCount)} still missing`,
  ].join(', ');
  useAnnouncement(sentence);
  const isHealthy = restoredCount + reconnectedCount + missingCount === 0;

  return (
    <>
      <StatusHeading
        icon={faCircleCheck}
        tint="success"
        title={isHealthy ? 'Nothing to repair' : 'Repair finished'}
        message={sentence}
      />
      <CountTiles
        tiles={[
          {label: 'Restored', count: restoredCount, tone: 'success'},
          {label: 'Reconnected', count: reconnectedCount, tone: 'success'},
          {label: 'Missing', count: missingCount, tone: 'warning'},
        ]}
      />
    </>
  );
};
