import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {formatCount} from '../../../lib/Helpers/formatting';
import {reportFailure} from '../../../lib/Helpers/reportFailure';
import {
  parseImportText,
  pickImportFiles,
} from '../../../lib/Services/Import/parseImport';
import {useAction} from '../../../lib/Stores/useAction';
import {useImportDraft} from '../../../lib/Stores/useImportDraft';
import {useOperation} from '../../../lib/Stores/useOperation';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {ImportDraft} from '../../../types/import';
import type {RootStackParamList} from '../../../types/navigation';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {ImportBanner} from '../../Common/ImportBanner';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {Screen} from '../../Common/Screen';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {StatusHeading} from '../../Common/StatusHeading';
import {LeaveConfirmation} from '../../Modals/LeaveConfirmation';
import {FileSources} from './FileSources';
import {PastedTextCard} from './PastedTextCard';

const SOURCE_OPTIONS = [
  {value: 'files', label: 'Files', icon: faFileLines},
  {value: 'text', label: 'Text', icon: faPaste},
] as const;

type Source = (typeof SOURCE_OPTIONS)[number]['value'];

type ImportScreenProps = NativeStackScreenProps<RootStackParamList, 'Import'>;

export const ImportScreen = ({
  route: {params},
}: ImportScreenProps): ReactElement => {
  const vault = useVault();
  const {previewDraft} = useImportDraft();
  const [text, setText] = useState(params?.text ?? '');
  const [textError, setTextError] = useState<string | null>(null);
  const [source, setSource] = useState<Source>(text ? 'text' : 'files');

  const previewText = useAction(async () => {
    try {
      previewDraft(await parseImportText(text));
      Keyboard.dismiss();
    } catch (error) {
      setTextError(reportFailure(vault, error, "Couldn't read this text."));
    }
  });

  const reading = useOperation<number, ImportDraft | null>(
    "Couldn't open the file. If it's in the cloud, download it to this phone, then choose it again.",
  );
  const {state} = reading;
  const previewFiles = async (): Promise<void> => {
    const draft = await reading.start(control =>
      pickImportFiles(vault, control),
    );
    if (draft) {
      previewDraft(draft);
    }
  };

  if (state.status === 'running') {
    return (
      <Screen title="Import">
        <StatusHeading
          icon={faFileLines}
          title="Looking for posts"
          message="Nothing is saved until you confirm."
        />
        <ProgressPanel
          title="Reading your files"
          fraction={null}
          detail={
            state.progress === null
              ? undefined
              : `${formatCount(state.progress, 'post')} found`
          }
          onCancel={reading.cancel}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Import"
      footer={
        source === 'files' ? (
          <Button
            label="Choose files"
            icon={faFileImport}
            onPress={previewFiles}
          />
        ) : (
          <Button
            label="Continue"
            isBusy={previewText.isBusy}
            onPress={previewText.run}
          />
        )
      }>
      <SegmentedControl<Source>
        label="Import from"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={setSource}
      />
      {source === 'files' ? (
        <>
          {state.status === 'failed' && (
            <Banner
              tint="danger"
              title="Can't import this"
              message={state.message}
            />
          )}
          <ImportBanner />
          <FileSources />
        </>
      ) : (
        <>
          <PastedTextCard
            text={text}
            errorMessage={textError}
            onChangeText={newText => {
              setText(newText);
              setTextError(null);
            }}
          />
          <ImportBanner />
        </>
      )}
      {text.trim() !== '' && (
        <LeaveConfirmation
          title="Leave without importing?"
          message="The text you entered will be discarded."
        />
      )}
    </Screen>
  );
};
