import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {useNativeViews} from '../../../lib/Stores/vaultContext';
import {COMPACT_FONT_SCALE, RADII, SPACING} from '../../../styles/metrics';
import {PALETTES} from '../../../styles/palettes';
import {PALETTE_IDS, type PaletteId} from '../../../types/settings';
import {AppText} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import {Touchable} from '../../Common/Touchable';

/** In a narrower window, six swatches of the full size would touch. */
const MIN_WINDOW_WIDTH_FOR_FULL_SIZE = 360;

interface PalettePickerProps {
  value: PaletteId;
  onChange(paletteId: PaletteId): void;
}

export const PalettePicker = ({
  value,
  onChange,
}: PalettePickerProps): ReactElement => {
  const styles = useStyles();
  const {GradientView} = useNativeViews();
  const swatchSize =
    useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_FULL_SIZE ? 42 : 36;
  return (
    <View role="radiogroup" aria-label="Palette" style={styles.picker}>
      {PALETTE_IDS.map(paletteId => {
        const {name, gradient} = PALETTES[paletteId];
        const isSelected = paletteId === value;
        return (
          <Touchable
            key={paletteId}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onChange(paletteId)}
            style={styles.option}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View
                style={[
                  styles.swatch,
                  {width: swatchSize, height: swatchSize},
                ]}>
                <GradientView colors={gradient} style={styles.gradient}>
                  {isSelected && <Icon icon={faCheck} tone="onScrim" />}
                </GradientView>
              </View>
            </View>
            <AppText
              variant="tab"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              tone={isSelected ? 'default' : 'muted'}
              weight={isSelected ? 'bold' : 'medium'}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  option: {flexGrow: 1, alignItems: 'center', gap: SPACING.xs},
  ring: {
    padding: 2,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: colors.accent},
  swatch: {overflow: 'hidden', borderRadius: RADII.round},
  gradient: {flex: 1, alignItems: 'center', justifyContent: 'center'},
}));
