import {faHardDrive} from '@fortawesome/free-solid-svg-icons/faHardDrive';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {formatBytes, formatCount} from '../../../lib/Helpers/formatting';
import {getMediaUsage} from '../../../lib/Services/Storage/storageUsage';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import type {FileTotals} from '../../../types/storage';
import {Row} from '../../Common/Row';

const formatTotals = ({bytes, fileCount}: FileTotals): string =>
  fileCount === 0
    ? 'No media yet'
    : `${formatBytes(bytes)} in ${formatCount(fileCount, 'media file')}`;

export const StorageRow = (): ReactElement => {
  const navigation = useNavigation();
  // The tab stays mounted, and must not add a query to every download while it is hidden.
  const isFocused = useIsFocused();
  const {data: usage} = useVaultQuery(
    getMediaUsage,
    useCallback(() => isFocused, [isFocused]),
  );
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
