import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../lib/Helpers/formatting';
import {UserError} from '../../../lib/Helpers/userError';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {Card} from '../../Common/Card';
import {TextField} from '../../Common/TextField';

/** A native input takes seconds to lay out a longer text, so only its start is shown, read-only. */
const MAX_EDITABLE_LENGTH = 20_000;

interface PastedTextCardProps {
  text: string;
  errorMessage: string | null;
  onChangeText(text: string): void;
}

export const PastedTextCard = ({
  text,
  errorMessage,
  onChangeText,
}: PastedTextCardProps): ReactElement => {
  const {clipboard} = useVault();
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;
  const paste = useAction(async () => {
    const copiedText = (await clipboard.readText()).trim();
    if (copiedText === '') {
      throw new UserError('Nothing to paste. Copy your links first.');
    }
    onChangeText(text === '' ? copiedText : `${text}\n${copiedText}`);
  }, "Couldn't read the clipboard. Paste into the field instead.");

  return (
    <Card>
      <TextField
        label="Text with post links"
        placeholder="x.com/…/status/…"
        value={text.slice(0, MAX_EDITABLE_LENGTH)}
        error={errorMessage}
        onChangeText={onChangeText}
        readOnly={!isEditable}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AppText variant="secondary" tone="muted">
        {isEditable
          ? 'A list, a note or a whole chat. Nuthatch finds the post links in it.'
          : `This shows the start of ${formatCount(text.length, 'character')}. All of them are read.`}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label="Paste"
          icon={faPaste}
          variant="secondary"
          isCompact
          onPress={paste.run}
        />
        {text !== '' && (
          <Button
            label="Clear"
            variant="quiet"
            isCompact
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
