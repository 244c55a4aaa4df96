import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MEDIA_KIND_LABELS} from '../../../lib/Helpers/mediaItems';
import type {MediaPage} from '../../../lib/Services/Posts/mediaPages';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {COMPACT_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {AppText} from '../../Common/AppText';
import {IconButton} from '../../Common/IconButton';
import {useAnnouncement} from '../../Common/useAnnouncement';
import {ExportSheet} from '../../Modals/ExportSheet';
import type {Pager} from './useViewerGestures';

const BUTTON_LOOK = {variant: 'plain', tone: 'onScrim'} as const;

interface ViewerToolbarProps {
  /** Undefined while no item shows. */
  page?: MediaPage;
  pager: Pager;
}

export const ViewerToolbar = ({
  page,
  pager,
}: ViewerToolbarProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.toolbar,
        {
          paddingTop: insets.top + SPACING.xs,
          paddingLeft: insets.left + SPACING.xs,
          paddingRight: insets.right + SPACING.xs,
        },
      ]}>
      <IconButton
        {...BUTTON_LOOK}
        icon={faXmark}
        label="Close viewer"
        onPress={pager.onClose}
      />
      {page && <PageStepper page={page} pager={pager} />}
      {page && <ExportButton page={page} />}
    </View>
  );
};

const PageStepper = ({
  page: {post, item},
  pager: {hasPrevious, hasNext, onStep},
}: Required<ViewerToolbarProps>): ReactElement => {
  const styles = useStyles();
  const itemNumber = post.media.findIndex(({id}) => id === item.id) + 1;
  const title =
    post.media.length > 1
      ? `${itemNumber} of ${post.media.length}`
      : MEDIA_KIND_LABELS[item.kind];
  const hasOtherPages = hasPrevious || hasNext;
  useAnnouncement(title);
  return (
    <View style={styles.stepper}>
      {hasOtherPages && (
        <IconButton
          {...BUTTON_LOOK}
          icon={faChevronLeft}
          label="Previous item"
          isDisabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
      )}
      <AppText
        role="heading"
        weight="semibold"
        tone="onScrim"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      {hasOtherPages && (
        <IconButton
          {...BUTTON_LOOK}
          icon={faChevronRight}
          label="Next item"
          isDisabled={!hasNext}
          onPress={() => onStep(1)}
        />
      )}
    </View>
  );
};

const ExportButton = ({page}: {page: MediaPage}): ReactElement => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const postIds = useMemo(() => [page.post.id], [page.post.id]);
  return (
    <>
      <IconButton
        {...BUTTON_LOOK}
        icon={faDownload}
        label="Export this item"
        onPress={() => setIsSheetVisible(true)}
      />
      <ExportSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        postIds={postIds}
        mediaId={page.item.id}
      />
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.xs,
    backgroundColor: colors.scrim,
  },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {minWidth: 64, fontVariant: ['tabular-nums']},
}));
