import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {formatNumber} from '../../lib/Helpers/formatting';
import {countCharacters} from '../../lib/Helpers/userText';
import {createThemedStyles, useTheme} from '../../lib/Stores/useTheme';
import {RADII, SPACING} from '../../styles/metrics';
import {TYPOGRAPHY} from '../../styles/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useAnnouncement} from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  value: string;
  error?: string | null;
  /** Shows a counter. Longer text is not cut off, so that nothing typed or pasted is lost. */
  characterLimit?: number;
  /** A button beside the input. */
  trailing?: ReactNode;
}

export const TextField = ({
  label,
  isLabelHidden,
  error,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="secondary" weight="semibold" tone="muted">
          {label}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            !!error && styles.invalid,
            style,
          ]}
        />
        {trailing}
      </View>
      {(!!error || characterLimit !== undefined) && (
        <View style={styles.row}>
          {!!error && (
            <View role="alert" style={styles.error}>
              <View style={styles.errorIcon}>
                <Icon icon={faCircleExclamation} size={14} tone="danger" />
              </View>
              <AppText
                variant="secondary"
                tone="danger"
                style={styles.errorText}>
                {error}
              </AppText>
            </View>
          )}
          {characterLimit !== undefined && (
            <CharacterCounter
              text={inputProps.value}
              characterLimit={characterLimit}
            />
          )}
        </View>
      )}
    </View>
  );
};

interface CharacterCounterProps {
  text: string;
  characterLimit: number;
}

const CharacterCounter = ({
  text,
  characterLimit,
}: CharacterCounterProps): ReactElement => {
  // Names and notes are stored without surrounding whitespace.
  const characterCount = countCharacters(text.trim());
  return (
    <AppText
      variant="secondary"
      tone={characterCount > characterLimit ? 'danger' : 'muted'}
      style={useStyles().counter}>
      {`${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`}
    </AppText>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  row: {flexDirection: 'row', gap: SPACING.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inactive,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TYPOGRAPHY.row.fontSize,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  error: {flex: 1, flexDirection: 'row', gap: 6},
  errorIcon: {marginTop: 2},
  errorText: {flex: 1},
  counter: {marginLeft: 'auto'},
}));
