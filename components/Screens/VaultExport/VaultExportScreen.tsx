import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback, useState, type ReactElement} from 'react';
import {listCollections} from '../../../lib/Services/Organizing/collections';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {
  exportVault,
  getVaultExportSummary,
  type VaultExportResult,
} from '../../../lib/Services/VaultExport/exportVault';
import {runWithPickedDirectory} from '../../../lib/Services/VaultExport/exportDirectory';
import type {
  TransferProgress,
  TransferStep,
} from '../../../lib/Services/VaultExport/transferProgress';
import {useOperation} from '../../../lib/Stores/useOperation';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {RootStackParamList} from '../../../types/navigation';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {ErrorState} from '../../Common/ErrorState';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {Screen} from '../../Common/Screen';
import {StatusHeading} from '../../Common/StatusHeading';
import {LeaveConfirmation} from '../../Modals/LeaveConfirmation';
import {ExportOverview} from './ExportOverview';
import {ExportResultView} from './ExportResultView';
import {ScopeRow} from './ScopeRow';

const STEP_TITLES: Partial<Record<TransferStep, string>> = {
  snapshot: 'Saving your posts',
  files: 'Copying media',
  pages: 'Writing the pages',
};

type VaultExportScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'VaultExport'
>;

export const VaultExportScreen = ({
  navigation,
  route: {params},
}: VaultExportScreenProps): ReactElement => {
  const vault = useVault();
  const [collectionId, setCollectionId] = useState(
    params?.collectionId ?? null,
  );
  const {data, hasFailed, reload} = useVaultQuery(
    useCallback(
      async (currentVault: Vault) => ({
        collections: await listCollections(currentVault),
        summary: await getVaultExportSummary(currentVault, collectionId),
      }),
      [collectionId],
    ),
  );
  const {state, start, cancel} = useOperation<
    TransferProgress,
    VaultExportResult | null
  >(
    "Couldn't write to this folder. Check that it has free space and is still connected, then export again. What was already copied is kept.",
  );

  const startExport = (): Promise<unknown> =>
    start(control =>
      runWithPickedDirectory(vault, directory =>
        exportVault(vault, directory, {collectionId, ...control}),
      ),
    );
  const title = collectionId ? 'Export collection' : 'Export vault';

  if (state.status === 'running') {
    const {progress} = state;
    return (
      <Screen title={title}>
        <StatusHeading
          icon={faFileExport}
          title="Exporting your posts"
          message="Keep Nuthatch open until it finishes."
        />
        <ProgressPanel
          title={
            (progress && STEP_TITLES[progress.step]) ?? 'Opening the folder'
          }
          fraction={progress?.fraction ?? null}
          detail="If you cancel, the next export to this folder continues where this one stopped."
          onCancel={cancel}
        />
        <LeaveConfirmation
          title="Stop exporting?"
          message="The export isn't finished. An earlier export in this folder can still be imported."
          confirmLabel="Stop"
          cancelLabel="Keep exporting"
        />
      </Screen>
    );
  }
  if (state.status === 'succeeded' && state.result) {
    return (
      <Screen
        title={title}
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <ExportResultView result={state.result} />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen title={title}>
        <ErrorState
          title="Couldn't read your vault"
          message="Nothing was exported."
          onRetry={reload}
        />
      </Screen>
    );
  }

  const isEmpty = data?.summary.postCount === 0;
  return (
    <Screen
      title={title}
      footer={
        !isEmpty && (
          <Button
            label="Choose a folder"
            icon={faFolderOpen}
            isDisabled={!data}
            onPress={startExport}
          />
        )
      }>
      {state.status === 'failed' && (
        <Banner tint="danger" title="Not exported" message={state.message} />
      )}
      {(!isEmpty || data.collections.length > 0) && (
        <ScopeRow
          collections={data?.collections ?? []}
          collectionId={collectionId}
          postCount={data?.summary.postCount}
          onChange={setCollectionId}
        />
      )}
      {isEmpty ? (
        <EmptyState
          icon={faFileExport}
          title="Nothing to export yet"
          message={
            collectionId
              ? 'Add posts to this collection first.'
              : 'Save a post first, or bring in an earlier export.'
          }
          action={
            collectionId
              ? undefined
              : {label: 'Import', onPress: () => navigation.navigate('Import')}
          }
        />
      ) : (
        <ExportOverview summary={data?.summary} />
      )}
    </Screen>
  );
};
