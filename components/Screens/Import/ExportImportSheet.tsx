import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatBytes,
  formatCount,
  formatDateTime,
} from '../../../lib/Helpers/formatting';
import type {FoundExport} from '../../../lib/Services/VaultExport/findExports';
import {
  importExport,
  type ExportImportResult,
} from '../../../lib/Services/VaultExport/importExport';
import type {
  TransferProgress,
  TransferStep,
} from '../../../lib/Services/VaultExport/transferProgress';
import {useOperation} from '../../../lib/Stores/useOperation';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import {AppText} from '../../Common/AppText';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {CountTiles} from '../../Common/CountTiles';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {RadioCard} from '../../Common/RadioCard';
import {Sheet} from '../../Modals/Sheet';

const STEP_TITLES: Partial<Record<TransferStep, string>> = {
  files: 'Copying media',
  merge: 'Adding the posts',
};

const describeExport = ({revision}: FoundExport): string =>
  `${formatCount(revision.postCount, 'post')} · ${formatCount(revision.mediaFileCount, 'media file')} · ${formatBytes(revision.mediaBytes)}\nExported ${formatDateTime(revision.createdAt)}`;

interface ExportImportSheetProps {
  /** At least one. The first is preselected. */
  foundExports: readonly FoundExport[];
  onClose(): void;
}

export const ExportImportSheet = ({
  foundExports,
  onClose,
}: ExportImportSheetProps): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const [selectedExport, setSelectedExport] = useState(foundExports[0]);
  const {state, start, cancel} = useOperation<
    TransferProgress,
    ExportImportResult
  >(
    "Couldn't copy the files. Check that the folder is still connected and that this phone has free space, then try again. Your vault is unchanged.",
  );

  if (state.status === 'running') {
    const {progress} = state;
    return (
      <Sheet isVisible title="Importing" subtitle={selectedExport.name}>
        <ProgressPanel
          title={
            (progress && STEP_TITLES[progress.step]) ?? 'Checking the export'
          }
          fraction={progress?.fraction ?? null}
          detail="Keep Nuthatch open until it finishes."
          onCancel={progress?.step === 'merge' ? undefined : cancel}
        />
      </Sheet>
    );
  }
  if (state.status === 'succeeded') {
    const {addedCount, changedCount, copiedCount, skippedCount} = state.result;
    const openVault = (): void => {
      onClose();
      navigation.navigate('Tabs', {screen: 'Vault'}, {pop: true});
    };
    return (
      <Sheet
        isVisible
        onClose={onClose}
        title="Import finished"
        subtitle={selectedExport.name}
        footer={<Button label="Go to Vault" onPress={openVault} />}>
        <CountTiles
          tiles={[
            {label: 'Posts added', count: addedCount, tone: 'success'},
            {label: 'Updated', count: changedCount},
            {label: 'Media files', count: copiedCount},
          ]}
        />
        {skippedCount > 0 && (
          <Banner
            tint="warning"
            title={`${formatCount(skippedCount, 'media file')} skipped`}
            message="Missing or incomplete in the folder. If it is still being copied or synced, import it again later."
          />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={
        foundExports.length > 1 ? 'Choose an export' : 'Import this export?'
      }
      footer={
        <>
          <Button
            label="Import"
            onPress={() =>
              start(control => importExport(vault, selectedExport, control))
            }
          />
          <Button label="Cancel" variant="quiet" onPress={onClose} />
        </>
      }>
      {state.status === 'failed' && (
        <Banner tint="danger" title="Not imported" message={state.message} />
      )}
      <View role="radiogroup" aria-label="Exports" style={styles.choices}>
        {foundExports.map(foundExport => (
          <RadioCard
            key={foundExport.directory.rootName}
            title={foundExport.name}
            description={describeExport(foundExport)}
            isSelected={foundExport === selectedExport}
            onPress={() => setSelectedExport(foundExport)}
          />
        ))}
      </View>
      <AppText variant="secondary" tone="muted">
        Its posts and media are added to your vault. A post that you already
        have keeps its latest edit, and no post is removed.
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  choices: {gap: SPACING.sm},
});
