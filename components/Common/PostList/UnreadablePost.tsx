import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatUrl} from '../../../lib/Helpers/formatting';
import {useOpenUrl} from '../../../lib/Stores/useOpenUrl';
import {SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {usePostListControls} from './postListContext';

interface UnreadablePostProps {
  post: Pick<Post, 'id' | 'url'>;
  isGrid: boolean;
}

/** Replaces a card or tile whose rendering threw. */
export const UnreadablePost = ({
  post: {id, url},
  isGrid,
}: UnreadablePostProps): ReactElement => {
  const {openSheet} = usePostListControls();
  const openUrl = useOpenUrl();
  return (
    <Card style={[styles.card, !isGrid && styles.inset]}>
      <View>
        <AppText weight="semibold" tone="warning">
          Couldn't show this post
        </AppText>
        <AppText variant="secondary" tone="muted" numberOfLines={1}>
          {formatUrl(url)}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Open original"
          variant="secondary"
          isCompact
          onPress={() => openUrl(url)}
          style={styles.button}
        />
        <Button
          label="Delete"
          accessibilityLabel="Delete the post that can't be shown"
          variant="quietDanger"
          isCompact
          onPress={() => openSheet('delete', [id])}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.card},
  inset: {marginHorizontal: SPACING.page},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
});
