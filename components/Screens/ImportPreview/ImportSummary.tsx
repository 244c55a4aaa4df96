import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount, formatUrl} from '../../../lib/Helpers/formatting';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import type {ImportPreview} from '../../../lib/Services/Import/previewImport';
import {SPACING} from '../../../styles/metrics';
import type {ImportDraft, ImportedPost} from '../../../types/import';
import {AppText} from '../../Common/AppText';
import {CountTiles} from '../../Common/CountTiles';
import {RowGroup} from '../../Common/RowGroup';
import {SectionTitle} from '../../Common/SectionTitle';

const SAMPLE_POST_COUNT = 3;

interface ImportSummaryProps {
  draft: ImportDraft;
  preview: ImportPreview;
}

export const ImportSummary = ({
  draft: {sourceName, skippedCount},
  preview: {newCount, savedCount, fetchCount},
}: ImportSummaryProps): ReactElement => {
  const remarks = [
    fetchCount > 0 &&
      `${formatCount(fetchCount, 'post')} will load from X${fetchCount > 1 ? ', one at a time' : ''}.`,
    savedCount > 0 && 'Saved posts keep their ratings, notes and tags.',
    skippedCount > 0 && 'Skipped rows have no usable post link.',
  ].filter(Boolean);
  return (
    <>
      <SectionTitle>{sourceName}</SectionTitle>
      <CountTiles
        tiles={[
          {label: 'New', count: newCount, tone: 'accent'},
          {label: 'Already saved', count: savedCount},
          {label: 'Skipped', count: skippedCount, tone: 'warning'},
        ]}
      />
      {remarks.length > 0 && (
        <AppText variant="secondary" tone="muted">
          {remarks.join(' ')}
        </AppText>
      )}
    </>
  );
};

interface SamplePostsProps {
  posts: readonly ImportedPost[];
}

/** Lets the user see that the right file was read, and read correctly. */
export const SamplePosts = ({posts}: SamplePostsProps): ReactElement => (
  <>
    <SectionTitle>Starts with</SectionTitle>
    <RowGroup>
      {posts.slice(0, SAMPLE_POST_COUNT).map(({statusId, url, content}) => (
        <View key={statusId} style={styles.post}>
          {!!content?.post.text && (
            <AppText
              numberOfLines={2}
              direction={getTextDirection(content.post.text)}>
              {content.post.text}
            </AppText>
          )}
          <AppText variant="secondary" tone="muted" numberOfLines={1}>
            {formatUrl(url)}
          </AppText>
        </View>
      ))}
    </RowGroup>
  </>
);

const styles = StyleSheet.create({
  post: {gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md},
});
