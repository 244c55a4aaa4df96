import type * as DocumentPicker from '@react-native-documents/picker';
import {v4 as createUuid} from 'uuid';
import type {
  ExternalDirectory,
  FilePicker,
  PickedFile,
} from '../../../types/files';
import {hasErrorCode} from '../errorCodes';

export type Picker = typeof DocumentPicker;

/** The picker reports a cancellation as a rejection. */
export const catchCancellation = <Result>(
  pickerCall: Promise<Result>,
): Promise<Result | null> =>
  pickerCall.catch(error => {
    if (hasErrorCode(error, 'OPERATION_CANCELED')) {
      return null;
    }
    throw error;
  });

interface FilePickerModules {
  picker: Picker;
  cacheDirectory: string;
  /** Reads `content:` and `file:` URIs. The picker's own `keepLocalCopy` fails for an empty file. */
  copyUri(sourceUri: string, destinationPath: string): Promise<void>;
  openDirectory(uri: string): Promise<ExternalDirectory | null>;
}

export const createFilePicker = ({
  picker,
  cacheDirectory,
  copyUri,
  openDirectory,
}: FilePickerModules): FilePicker => ({
  pickFiles: async () => {
    // No type filter: providers disagree on the types of .js, .json and .csv files.
    const documents = await catchCancellation(
      picker.pick({allowMultiSelection: true}),
    );
    const files: PickedFile[] = [];
    for (const {uri, name} of documents ?? []) {
      const path = `${cacheDirectory}/picked-${createUuid()}`;
      await copyUri(uri, path);
      files.push({name: name ?? 'Untitled', path});
    }
    return files;
  },
  pickDirectory: async () => {
    const picked = await catchCancellation(picker.pickDirectory());
    if (!picked) {
      return null;
    }
    const directory = await openDirectory(picked.uri);
    if (!directory) {
      throw new Error(`Picked directory is not accessible: uri=${picked.uri}`);
    }
    return directory;
  },
});
