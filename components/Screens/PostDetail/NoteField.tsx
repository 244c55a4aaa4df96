import {useEffect, useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import {MAX_NOTE_LENGTH} from '../../../lib/Helpers/userText';
import {useNoteDraft} from '../../../lib/Stores/useNoteDraft';
import {SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {Button} from '../../Common/Button';
import {TextField} from '../../Common/TextField';

interface NoteFieldProps {
  post: Post;
  /** Scrolls the field and its button above the keyboard. */
  onReveal(): void;
}

export const NoteField = ({post, onReveal}: NoteFieldProps): ReactElement => {
  const {draft, setText, save} = useNoteDraft(post.id);
  const [isFocused, setIsFocused] = useState(false);
  const text = draft?.text ?? post.note;
  const errorMessage = draft?.errorMessage;
  const isEditing = isFocused || Boolean(errorMessage);

  useEffect(() => {
    if (isFocused) {
      const subscription = Keyboard.addListener('keyboardDidShow', onReveal);
      return () => subscription.remove();
    }
  }, [isFocused, onReveal]);

  return (
    <View onLayout={() => isFocused && onReveal()} style={styles.note}>
      <TextField
        label="Note"
        placeholder="Add a note. Only you can see it."
        multiline
        value={text}
        error={errorMessage}
        characterLimit={isEditing ? MAX_NOTE_LENGTH : undefined}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          save();
        }}
        style={[
          styles.input,
          !isEditing && styles.idleInput,
          getTextDirection(text) === 'rtl' && styles.rightToLeft,
        ]}
        trailing={
          isEditing && (
            <Button
              label={errorMessage ? 'Save' : 'Done'}
              variant="secondary"
              isCompact
              onPress={() => {
                Keyboard.dismiss();
                save();
              }}
              style={styles.button}
            />
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  note: {paddingHorizontal: 14, paddingVertical: SPACING.md},
  input: {minHeight: 96, maxHeight: 132},
  idleInput: {
    minHeight: 44,
    maxHeight: undefined,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 0,
    borderWidth: 0,
    borderRadius: 0,
  },
  rightToLeft: {textAlign: 'right'},
  button: {alignSelf: 'flex-end'},
});
