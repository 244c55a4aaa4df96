import {faMagnifyingGlassMinus} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassMinus';
import {faMagnifyingGlassPlus} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {describeMediaItem} from '../../../lib/Helpers/mediaItems';
import type {MediaPage} from '../../../lib/Services/Posts/mediaPages';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {SPACING} from '../../../styles/metrics';
import {IconButton} from '../../Common/IconButton';
import {AltTextButton} from '../../Common/Media/AltTextButton';
import {useViewerGestures, type Pager} from './useViewerGestures';
import {ViewerCaption} from './ViewerCaption';

const PAGE_GAP = 16;

export interface ViewerPageProps {
  page: MediaPage;
  pager: Pager;
  areControlsVisible: boolean;
  onOpenPost(): void;
}

interface ViewerPageFrameProps extends ViewerPageProps {
  /** The media, which zooms. */
  surface: ReactNode;
  /** Buttons and messages over the center of the media. */
  overlay: ReactNode;
  /** Shown below the caption. */
  controls?: ReactNode;
}

export const ViewerPageFrame = ({
  page,
  pager,
  areControlsVisible,
  onOpenPost,
  surface,
  overlay,
  controls,
}: ViewerPageFrameProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {item, pageIndex} = page;
  const {position} = pager;
  const pageStride = pager.size.width + PAGE_GAP;
  const isCurrent = pageIndex === pager.currentIndex;
  const {gesture, contentStyle, isZoomed, toggleZoom} = useViewerGestures(
    item,
    pageIndex,
    pager,
  );
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (pageIndex - position.get()) * pageStride}],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      {/* The buttons are siblings of the detector, so that a tap on one is not also a gesture. */}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeMediaItem(item)}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <Animated.View
            testID="viewer-content"
            style={[StyleSheet.absoluteFill, contentStyle]}>
            {surface}
          </Animated.View>
        </View>
      </GestureDetector>
      {overlay}
      {isCurrent && areControlsVisible && (
        <View
          style={[
            styles.panel,
            {
              paddingLeft: insets.left + SPACING.xs,
              paddingRight: insets.right + SPACING.xs,
              paddingBottom: insets.bottom + SPACING.xs,
            },
          ]}>
          <View style={styles.captionRow}>
            <ViewerCaption page={page} onPress={onOpenPost} />
            {item.altText !== '' && <AltTextButton altText={item.altText} />}
            <IconButton
              icon={isZoomed ? faMagnifyingGlassMinus : faMagnifyingGlassPlus}
              label={isZoomed ? 'Zoom out' : 'Zoom in'}
              variant="plain"
              tone="onScrim"
              onPress={toggleZoom}
            />
          </View>
          {controls}
        </View>
      )}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  page: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.xs,
    backgroundColor: colors.scrim,
  },
  captionRow: {flexDirection: 'row', alignItems: 'center'},
}));
