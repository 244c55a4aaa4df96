import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useState, type ReactElement} from 'react';
import {TextInput, View, type StyleProp, type ViewStyle} from 'react-native';
import {MAX_SEARCH_TEXT_LENGTH} from '../../lib/Helpers/searchText';
import {createThemedStyles, useTheme} from '../../lib/Stores/useTheme';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../styles/metrics';
import {TYPOGRAPHY} from '../../styles/typography';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export const SearchField = ({
  label,
  placeholder = label,
  value,
  onChangeText,
  style,
}: SearchFieldProps): ReactElement => {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        numberOfLines={1}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          value !== '' && styles.clearable,
        ]}
      />
      <View style={styles.icon}>
        <Icon icon={faMagnifyingGlass} size={16} tone="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon={faCircleXmark}
            label="Clear search"
            variant="plain"
            tone="muted"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: {justifyContent: 'center'},
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 36,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontSize: TYPOGRAPHY.row.fontSize,
  },
  focused: {borderColor: colors.accent},
  clearable: {paddingRight: TOUCH_TARGET_SIZE},
  icon: {position: 'absolute', left: SPACING.md, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: 0},
}));
