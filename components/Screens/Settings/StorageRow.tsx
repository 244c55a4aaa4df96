import {faHardDrive} from '@fortawesome/free-solid-svg-icons/faHardDrive';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {formatBytes, formatCount} from '../../../lib/Helpers/formatting';
import {getMediaUsage} from '../../../lib/Services/Storage/storageUsage';
import {useFocusedVaultQuery} from '../../../lib/Stores/useFocusedVaultQuery';
import type {FileTotals} from '../../../types/storage';
import {Row} from '../../Common/Row';

const formatTotals = ({bytes, fileCount}: FileTotals): string =>
  fileCount === 0
    ? 'No media yet'
    : `${formatBytes(bytes)} in ${formatCount(fileCount, 'media file')}`;

export const StorageRow = (): ReactElement => {
  const navigation = useNavigation();
  const {data: usage} = useFocusedVaultQuery(getMediaUsage);
  return (
    <Row
      icon={faHardDrive}
      title="Storage used"
      subtitle={
        usage ? formatTotals(usage.total) : 'Media, snapshots and database'
      }
      onPress={() => navigation.navigate('Storage')}
    />
  );
};
