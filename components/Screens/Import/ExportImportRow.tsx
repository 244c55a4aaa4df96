import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {useEffect, useState, type ReactElement} from 'react';
import {
  findExports,
  type FoundExport,
} from '../../../lib/Services/VaultExport/findExports';
import {useOperation} from '../../../lib/Stores/useOperation';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {ExternalDirectory} from '../../../types/files';
import {Row} from '../../Common/Row';
import {ConfirmSheet} from '../../Modals/ConfirmSheet';
import {ExportImportSheet} from './ExportImportSheet';

/** Imports a directory that Export vault wrote. */
export const ExportImportRow = (): ReactElement => {
  const vault = useVault();
  const [directory, setDirectory] = useState<ExternalDirectory | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {state, start} = useOperation<never, FoundExport[] | null>(
    "Couldn't read this folder. If it's in the cloud or on a drive, check the connection and choose it again.",
  );
  // Access lasts until the sheet closes or the row unmounts.
  useEffect(
    () => () => {
      directory?.release().catch(vault.logError);
    },
    [directory, vault],
  );

  const pickExport = (): Promise<unknown> =>
    start(async () => {
      setIsSheetOpen(true);
      const pickedDirectory = await vault.filePicker.pickDirectory();
      setDirectory(pickedDirectory);
      return pickedDirectory && findExports(vault, pickedDirectory);
    });
  const closeSheet = (): void => {
    setIsSheetOpen(false);
    setDirectory(null);
  };

  return (
    <>
      <Row
        icon={faFolderOpen}
        title="A Nuthatch export"
        subtitle={
          state.status === 'running'
            ? 'Opening the folder…'
            : 'A folder from Export vault, with its media'
        }
        onPress={pickExport}
      />
      {isSheetOpen && state.status === 'succeeded' && state.result && (
        <ExportImportSheet foundExports={state.result} onClose={closeSheet} />
      )}
      {isSheetOpen && state.status === 'failed' && (
        <ConfirmSheet
          isVisible
          onClose={closeSheet}
          title="Can't import this folder"
          message={state.message}
          confirmLabel="Choose another folder"
          onConfirm={pickExport}
        />
      )}
    </>
  );
};
