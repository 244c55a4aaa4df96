import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {RADII} from '../../styles/metrics';
import {Icon} from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  /** Shows a dash while `isSelected` is false. */
  isMixed?: boolean;
  isOverMedia?: boolean;
}

/** The picture of a checkbox. The control around it carries the role and the state. */
export const SelectionMark = ({
  isSelected,
  isMixed,
  isOverMedia,
}: SelectionMarkProps): ReactElement => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        isOverMedia && styles.overMedia,
        isSelected && styles.selected,
      ]}>
      {isSelected && <Icon icon={faCheck} size={13} tone="onAccent" />}
      {!isSelected && isMixed && (
        <Icon icon={faMinus} size={13} tone="accent" />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
  overMedia: {borderColor: colors.onScrim, backgroundColor: colors.shadow},
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
