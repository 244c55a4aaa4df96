import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount, formatDuration} from '../../lib/Helpers/formatting';
import {MEDIA_KIND_LABELS} from '../../lib/Helpers/mediaItems';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {COMPACT_FONT_SCALE, SPACING} from '../../styles/metrics';
import type {MediaKind} from '../../types/post';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';

interface MediaBadgeProps {
  kind: MediaKind;
  durationSec?: number | null;
  /** The number of media items that the thumbnail stands for. */
  itemCount?: number;
}

const getBadgeContent = ({
  kind,
  durationSec,
  itemCount = 1,
}: MediaBadgeProps): {icon?: IconDefinition; text?: string} => {
  if (itemCount > 1) {
    return {
      icon: kind === 'image' ? faImages : faPlay,
      text: String(itemCount),
    };
  }
  switch (kind) {
    case 'video':
      return {
        icon: faPlay,
        text: durationSec ? formatDuration(durationSec) : undefined,
      };
    case 'gif':
      return {text: 'GIF'};
    case 'image':
      return {icon: faImage};
  }
};

/** Positions itself in the bottom left corner of its parent. */
export const MediaBadge = (props: MediaBadgeProps): ReactElement => {
  const styles = useStyles();
  const {icon, text} = getBadgeContent(props);
  return (
    <View
      role="img"
      aria-label={
        props.itemCount && props.itemCount > 1
          ? formatCount(props.itemCount, 'media item')
          : MEDIA_KIND_LABELS[props.kind]
      }
      style={styles.badge}>
      {icon && <Icon icon={icon} size={11} tone="onScrim" />}
      {text && (
        <AppText
          variant="tab"
          weight="semibold"
          tone="onScrim"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {text}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    left: 5,
    bottom: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 19,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
