import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {COMPACT_FONT_SCALE} from '../../../styles/metrics';
import {Sheet} from '../../Modals/Sheet';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface AltTextButtonProps {
  altText: string;
}

/** An "ALT" badge that opens the author's description of a media item. */
export const AltTextButton = ({altText}: AltTextButtonProps): ReactElement => {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <Touchable
        label="Show description"
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}>
        <View style={styles.badge}>
          <AppText
            variant="tab"
            weight="semibold"
            tone="onScrim"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            ALT
          </AppText>
        </View>
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title="Description"
        headerAction={{label: 'Done', onPress: closeSheet}}>
        <AppText selectable direction={getTextDirection(altText)}>
          {altText}
        </AppText>
      </Sheet>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {alignItems: 'center'},
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.scrim,
  },
}));
