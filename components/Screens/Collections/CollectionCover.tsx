import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../../styles/metrics';
import type {CollectionSummary} from '../../../types/organizing';
import {IconTile} from '../../Common/IconTile';
import {MediaThumbnail} from '../../Common/MediaThumbnail';

export const COVER_SIZE = 64;

type CollectionCoverProps = Pick<CollectionSummary, 'covers'>;

/** A mosaic that one to four thumbnails fill. */
export const CollectionCover = ({
  covers,
}: CollectionCoverProps): ReactElement => {
  if (covers.length === 0) {
    return <IconTile icon={faFolder} size={COVER_SIZE} />;
  }
  const splitIndex = Math.floor(covers.length / 2);
  const columns = [
    covers.slice(0, splitIndex),
    covers.slice(splitIndex),
  ].filter(column => column.length > 0);
  return (
    <View style={styles.cover}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {column.map((item, index) => (
            <MediaThumbnail key={index} item={item} style={styles.thumbnail} />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    gap: 2,
    width: COVER_SIZE,
    height: COVER_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
  },
  column: {flex: 1, gap: 2},
  thumbnail: {flex: 1, borderRadius: 0},
});
