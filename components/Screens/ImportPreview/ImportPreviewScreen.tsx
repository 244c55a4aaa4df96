import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {usePreventRemove} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {formatCount, formatNumber} from '../../../lib/Helpers/formatting';
import {
  importPosts,
  type ImportStep,
} from '../../../lib/Services/Import/importPosts';
import {previewImport} from '../../../lib/Services/Import/previewImport';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {usePreviewedDraft} from '../../../lib/Stores/useImportDraft';
import {useOperation} from '../../../lib/Stores/useOperation';
import {ignoreChanges, useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {ImportOptions} from '../../../types/import';
import type {RootStackParamList} from '../../../types/navigation';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {ErrorState} from '../../Common/ErrorState';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {Screen} from '../../Common/Screen';
import {RowGroupSkeleton} from '../../Common/Skeleton';
import {StatusHeading} from '../../Common/StatusHeading';
import {ImportOptionsForm} from './ImportOptionsForm';
import {ImportSummary, SamplePosts} from './ImportSummary';

const TITLE = 'Import preview';

type ImportPreviewScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'ImportPreview'
>;

export const ImportPreviewScreen = ({
  navigation,
}: ImportPreviewScreenProps): ReactElement => {
  const vault = useVault();
  const draft = usePreviewedDraft();
  const {posts} = draft;
  const {
    data: preview,
    hasFailed,
    reload,
  } = useVaultQuery(
    useCallback((openVault: Vault) => previewImport(openVault, posts), [posts]),
    // Counting 250,000 posts again after every download would keep the database busy.
    ignoreChanges,
  );
  const [options, setOptions] = useState<ImportOptions>({
    shouldArchive: vault.settings.getState().autoArchive,
    isWifiOnly: true,
    tagName: null,
    collectionName: null,
  });

  const {state, start, cancel} = useOperation<ImportStep, boolean>(
    "Couldn't save all the posts. Free some space if this phone is full, then import again to add the rest.",
  );
  const [wasStarted, setWasStarted] = useState(false);
  const runImport = async (): Promise<void> => {
    setWasStarted(true);
    const hasSucceeded = await start(async control => {
      await importPosts(vault, posts, options, control);
      return true;
    });
    if (!hasSucceeded) {
      reload();
    }
  };
  // Going back stops the import but stays here, where the user sees how far it got.
  usePreventRemove(state.status === 'running', cancel);
  useEffect(() => {
    if (state.status === 'succeeded') {
      const [tabsRoute] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [{name: 'Tabs', key: tabsRoute.key}, {name: 'ImportProgress'}],
      });
    }
  }, [navigation, state.status]);

  if (state.status === 'running' || state.status === 'succeeded') {
    return (
      <Screen title={TITLE}>
        <StatusHeading
          icon={faFileImport}
          title="Starting your import"
          message="Keep Nuthatch open until the posts are in your vault."
        />
        <ImportStepPanel
          step={
            state.status === 'running'
              ? state.progress
              : {kind: 'posts', writtenCount: posts.length}
          }
          postCount={posts.length}
          onCancel={cancel}
        />
      </Screen>
    );
  }
  if (!preview) {
    return (
      <Screen title={TITLE}>
        {hasFailed ? (
          <ErrorState
            title="Couldn't check your vault"
            message="Nothing was imported."
            onRetry={reload}
          />
        ) : (
          <RowGroupSkeleton rowCount={5} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={
            preview.newCount > 0
              ? `Import ${formatCount(preview.newCount, 'post')}`
              : `Update ${formatCount(preview.savedCount, 'saved post')}`
          }
          onPress={runImport}
        />
      }>
      {state.status === 'failed' && (
        <Banner tint="danger" title="Import stopped" message={state.message} />
      )}
      {state.status === 'idle' && wasStarted && (
        <Banner
          title="Import stopped"
          message="The posts added so far stay in your vault. Import again to add the rest."
        />
      )}
      <ImportSummary draft={draft} preview={preview} />
      <ImportOptionsForm
        preview={preview}
        options={options}
        onChange={changes => setOptions({...options, ...changes})}
      />
      <SamplePosts posts={posts} />
    </Screen>
  );
};

interface ImportStepPanelProps {
  step: ImportStep | null;
  postCount: number;
  onCancel(): void;
}

const ImportStepPanel = ({
  step,
  postCount,
  onCancel,
}: ImportStepPanelProps): ReactElement =>
  step?.kind === 'posts' ? (
    <ProgressPanel
      title="Adding posts"
      fraction={step.writtenCount / postCount}
      detail={`${formatNumber(step.writtenCount)} of ${formatCount(postCount, 'post')}`}
      onCancel={onCancel}
    />
  ) : (
    <ProgressPanel
      title="Backing up your vault"
      fraction={step?.fraction ?? null}
      detail="A snapshot is made before every import."
      onCancel={onCancel}
    />
  );
