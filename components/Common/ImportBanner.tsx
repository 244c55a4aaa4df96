import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  describeImportCounts,
  getImportTitle,
} from '../../lib/Helpers/importStatus';
import {dismissImport} from '../../lib/Services/Import/importProgress';
import {useAction} from '../../lib/Stores/useAction';
import {useImportProgress} from '../../lib/Stores/useImportProgress';
import {useVault} from '../../lib/Stores/vaultContext';
import {ListBanner} from './PostList/ListBanner';

/** Leads to the current import, until the user closes its summary. */
export const ImportBanner = (): ReactElement | null => {
  const vault = useVault();
  const navigation = useNavigation();
  const {data: progress} = useImportProgress();
  const dismiss = useAction(() => dismissImport(vault));
  if (!progress) {
    return null;
  }
  const isFinished = progress.phase === 'finished';
  return (
    <ListBanner
      tint={isFinished ? 'success' : 'info'}
      icon={isFinished ? undefined : faFileImport}
      title={getImportTitle(progress)}
      message={describeImportCounts(progress)}
      messageLineCount={2}
      action={{
        label: 'View',
        accessibilityLabel: 'View import',
        onPress: () => navigation.navigate('ImportProgress'),
      }}
      onDismiss={isFinished ? dismiss.run : undefined}
    />
  );
};
