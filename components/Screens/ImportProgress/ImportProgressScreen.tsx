import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {dismissImport} from '../../../lib/Services/Import/importProgress';
import {useAction} from '../../../lib/Stores/useAction';
import {useImportProgress} from '../../../lib/Stores/useImportProgress';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {useVault} from '../../../lib/Stores/vaultContext';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {ErrorState} from '../../Common/ErrorState';
import {Screen} from '../../Common/Screen';
import {RowGroupSkeleton} from '../../Common/Skeleton';
import {ImportProgressView} from './ImportProgressView';

export const ImportProgressScreen = (): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const {data: progress, hasFailed, reload} = useImportProgress();
  const {searchVault} = useVaultFilters();
  // An earlier search or filter would hide the imported posts.
  const openVault = (): void => searchVault('');
  const finish = useAction(async () => {
    openVault();
    await dismissImport(vault);
  });

  return (
    <Screen
      title="Import progress"
      footer={
        progress?.phase === 'finished' ? (
          <Button label="Done" onPress={finish.run} />
        ) : (
          progress && (
            <Button
              label="Go to Vault"
              variant="secondary"
              onPress={openVault}
            />
          )
        )
      }>
      {progress && <ImportProgressView progress={progress} />}
      {progress === null && (
        <EmptyState
          icon={faFileImport}
          title="No import is running"
          message="Bring in your likes, your bookmarks or a list of links."
          action={{
            label: 'Import posts',
            onPress: () =>
              navigation.navigate('Import', undefined, {pop: true}),
          }}
        />
      )}
      {progress === undefined &&
        (hasFailed ? (
          <ErrorState
            title="Couldn't load the progress"
            message="The import isn't affected."
            onRetry={reload}
          />
        ) : (
          <RowGroupSkeleton />
        ))}
    </Screen>
  );
};
