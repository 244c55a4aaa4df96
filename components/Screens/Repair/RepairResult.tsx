import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {formatCount, formatNumber} from '../../../lib/Helpers/formatting';
import type {RepairSummary} from '../../../types/snapshot';
import {CountTiles} from '../../Common/CountTiles';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {useAnnouncement} from '../../Common/useAnnouncement';
import {RepairHeading} from './RepairHeading';

interface RepairResultProps {
  summary: RepairSummary;
}

export const RepairResult = ({
  summary: {restoredCount, reconnectedCount, missingCount},
}: RepairResultProps): ReactElement => {
  const navigation = useNavigation();
  const sentence = [
    `${formatCount(restoredCount, 'entry', 'entries')} restored`,
    `${formatCount(reconnectedCount, 'media file')} reconnected`,
    `${formatNumber(missingCount)} still missing`,
  ].join(', ');
  useAnnouncement(sentence);
  const isHealthy = restoredCount + reconnectedCount + missingCount === 0;

  return (
    <>
      <RepairHeading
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
      {missingCount > 0 && (
        <RowGroup>
          <Row
            icon={faLinkSlash}
            iconTint="warning"
            title="See missing media"
            subtitle="Download it again while X still has it"
            onPress={() => navigation.navigate('MissingMedia')}
          />
        </RowGroup>
      )}
    </>
  );
};
