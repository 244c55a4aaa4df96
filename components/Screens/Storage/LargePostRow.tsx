import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatBytes,
  formatCount,
  formatUrl,
} from '../../../lib/Helpers/formatting';
import {MEDIA_KIND_LABELS} from '../../../lib/Helpers/mediaItems';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import type {LargePost} from '../../../lib/Services/Storage/storageUsage';
import {SPACING} from '../../../styles/metrics';
import {AppText} from '../../Common/AppText';
import {IconButton} from '../../Common/IconButton';
import {MediaThumbnail} from '../../Common/MediaThumbnail';
import {SelectionMark} from '../../Common/SelectionMark';
import {Touchable} from '../../Common/Touchable';

/** More than fits on the line. */
const EXCERPT_LENGTH = 300;

interface LargePostRowProps {
  largePost: LargePost;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
  onRemove(): void;
}

export const LargePostRow = ({
  largePost: {post, bytes, fileCount},
  isSelected,
  onRemove,
  ...pressProps
}: LargePostRowProps): ReactElement => {
  const isSelecting = isSelected !== undefined;
  const name = post.authorName || formatUrl(post.url);
  const item =
    post.media.find(({status}) => status === 'done') ?? post.media[0];
  const size = `${formatBytes(bytes)} · ${fileCount === 1 ? MEDIA_KIND_LABELS[item.kind] : formatCount(fileCount, 'file')}`;
  return (
    <View style={styles.row}>
      <Touchable
        {...pressProps}
        testID="large-post"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        feedback="highlight"
        style={styles.content}>
        <MediaThumbnail item={item} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={1}>
            {name}
          </AppText>
          {post.text !== '' && (
            <AppText
              variant="secondary"
              tone="muted"
              numberOfLines={1}
              direction={getTextDirection(post.text)}>
              {post.text.slice(0, EXCERPT_LENGTH)}
            </AppText>
          )}
          <AppText variant="secondary" weight="medium">
            {size}
          </AppText>
        </View>
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </Touchable>
      {!isSelecting && (
        <IconButton
          icon={faTrashCan}
          label={`Remove media from the post by ${name}`}
          variant="plain"
          tone="muted"
          onPress={onRemove}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  thumbnail: {width: 56, height: 56},
  texts: {flex: 1},
});
