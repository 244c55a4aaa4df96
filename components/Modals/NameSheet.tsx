import {useState, type ReactElement} from 'react';
import {reportFailure} from '../../lib/Helpers/reportFailure';
import {useAction} from '../../lib/Stores/useAction';
import {useVault} from '../../lib/Stores/vaultContext';
import {Button} from '../Common/Button';
import {TextField} from '../Common/TextField';
import {DiscardConfirmation} from './DiscardConfirmation';
import {SheetLayout} from './SheetLayout';
import {SheetPortal} from './SheetPortal';

interface NameFormProps {
  /** Also called after `onSubmit` resolves. */
  onClose(): void;
  title: string;
  label: string;
  placeholder?: string;
  initialName?: string;
  characterLimit: number;
  submitLabel: string;
  /** A rejection shows beside the field, and the text stays. */
  onSubmit(name: string): Promise<unknown>;
}

interface NameSheetProps extends NameFormProps {
  isVisible: boolean;
}

export const NameSheet = ({
  isVisible,
  ...formProps
}: NameSheetProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={formProps.onClose}>
    <NameForm {...formProps} />
  </SheetPortal>
);

const NameForm = ({
  onClose,
  title,
  initialName = '',
  submitLabel,
  onSubmit,
  ...fieldProps
}: NameFormProps): ReactElement => {
  const vault = useVault();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submit = useAction(async () => {
    try {
      await onSubmit(name);
      onClose();
    } catch (error) {
      setErrorMessage(
        reportFailure(vault, error, "Couldn't save this name. Try again."),
      );
    }
  });
  return (
    <SheetLayout
      title={title}
      headerAction={{label: 'Cancel', onPress: onClose}}
      footer={
        <Button
          label={submitLabel}
          isBusy={submit.isBusy}
          onPress={submit.run}
        />
      }>
      <TextField
        {...fieldProps}
        value={name}
        error={errorMessage}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => {
          setName(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={() => submit.run()}
      />
      {name.trim() !== initialName && (
        <DiscardConfirmation onDiscard={onClose} />
      )}
    </SheetLayout>
  );
};
