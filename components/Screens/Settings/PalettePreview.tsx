import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {POST_STATE_LABELS} from '../../../lib/Helpers/postStatus';
import {LANDSCAPES} from '../../../styles/landscapes';
import {RADII} from '../../../styles/metrics';
import {AppText} from '../../Common/AppText';
import {Avatar} from '../../Common/Avatar';
import {Card} from '../../Common/Card';
import {Landscape} from '../../Common/Landscape';
import {MediaBadge} from '../../Common/MediaBadge';
import {PostByline} from '../../Common/PostCard/PostByline';
import {
  PostCardLayout,
  THUMBNAIL_SIZE,
} from '../../Common/PostCard/PostCardLayout';
import {POST_STATE_APPEARANCES} from '../../Common/PostStateChip';
import {StateChip} from '../../Common/StateChip';

/** An invented post in the current theme. */
export const PalettePreview = (): ReactElement => (
  <Card
    isPadded={false}
    accessible
    role="img"
    aria-label="Preview of a post in this palette">
    <PostCardLayout
      thumbnail={
        <View style={styles.thumbnail}>
          <Landscape colors={LANDSCAPES.night} sunX={70} sunY={30} />
          <MediaBadge kind="video" durationSec={6} />
        </View>
      }
      rating={5}
      tagNames={['aurora', 'norway']}
      stateChip={
        <StateChip
          {...POST_STATE_APPEARANCES.archived}
          label={POST_STATE_LABELS.archived}
        />
      }>
      <PostByline
        leading={<Avatar uri={null} name="Night Sky" size={22} />}
        name="Night Sky"
        handle="@nightsky"
        dateText="2h"
      />
      <AppText>
        This is how your posts will look, with their{' '}
        <AppText tone="accent" weight="medium">
          colors
        </AppText>{' '}
        and tags.
      </AppText>
    </PostCardLayout>
  </Card>
);

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
  },
});
