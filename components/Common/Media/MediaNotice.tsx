import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {
  MediaSource,
  MediaUnavailability,
} from '../../../lib/Stores/useMediaSource';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {COMPACT_FONT_SCALE, RADII, SPACING} from '../../../styles/metrics';
import {AppText} from '../AppText';
import {Icon, type IconDefinition} from '../Icon';
import {Touchable} from '../Touchable';

const UNAVAILABILITY_MESSAGES: Record<MediaUnavailability, string> = {
  offline: 'Not archived – connect to download',
  removed_from_x: 'X no longer has this file',
  no_source: "This file isn't on this phone",
};

interface MediaNoticeProps {
  icon: IconDefinition;
  message: string;
  onPress?(): void;
  /** A strip along the bottom edge, without the icon, for a small tile. */
  isCompact?: boolean;
}

/** A message in the center of a media frame. */
export const MediaNotice = ({
  icon,
  message,
  onPress,
  isCompact,
}: MediaNoticeProps): ReactElement => {
  const styles = useStyles();
  const noticeStyle = isCompact ? styles.strip : styles.notice;
  const content = (
    <>
      {!isCompact && <Icon icon={icon} tone="onScrim" />}
      <AppText
        variant={isCompact ? 'tab' : 'caption'}
        weight="semibold"
        tone="onScrim"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {message}
      </AppText>
    </>
  );
  return (
    <View style={styles.overlay}>
      {onPress ? (
        <Touchable onPress={onPress} style={noticeStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={noticeStyle}>{content}</View>
      )}
    </View>
  );
};

interface MediaErrorNoticeProps extends Pick<MediaNoticeProps, 'isCompact'> {
  source: MediaSource;
  hasFailed: boolean;
  onRetry(): void;
}

/** Says why an item cannot be shown; nothing when it can. */
export const MediaErrorNotice = ({
  source,
  hasFailed,
  onRetry,
  isCompact,
}: MediaErrorNoticeProps): ReactElement | null => {
  if (source.uri === null) {
    return (
      <MediaNotice
        icon={
          source.unavailability === 'offline'
            ? faCloudArrowDown
            : faTriangleExclamation
        }
        message={UNAVAILABILITY_MESSAGES[source.unavailability]}
        isCompact={isCompact}
      />
    );
  }
  return hasFailed ? (
    <MediaNotice
      icon={faRotateRight}
      message={
        source.isLocal
          ? "Couldn't open this file. Try again, or run Repair My Vault."
          : "Couldn't load this from X. Try again."
      }
      onPress={onRetry}
      isCompact={isCompact}
    />
  ) : null;
};

const useStyles = createThemedStyles(colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 6,
    backgroundColor: colors.scrim,
  },
  notice: {
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 240,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.scrim,
  },
}));
