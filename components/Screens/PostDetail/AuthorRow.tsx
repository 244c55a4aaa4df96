import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getAuthorName} from '../../../lib/Helpers/authorName';
import {getAvatarUri} from '../../../lib/Services/Posts/readPosts';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {AppText} from '../../Common/AppText';
import {Avatar} from '../../Common/Avatar';
import {PostStateChip} from '../../Common/PostStateChip';
import {Touchable} from '../../Common/Touchable';

interface AuthorRowProps {
  post: Post;
}

export const AuthorRow = ({post}: AuthorRowProps): ReactElement => {
  const vault = useVault();
  const {filterByAuthor} = useVaultFilters();
  const {authorHandle} = post;
  const name = getAuthorName(post);
  const author = (
    <>
      <Avatar uri={getAvatarUri(vault, post)} name={name} size={44} />
      <View style={styles.names}>
        <AppText
          variant="row"
          weight="semibold"
          numberOfLines={2}
          style={styles.name}>
          {name}
        </AppText>
        {authorHandle !== '' && (
          <AppText variant="secondary" tone="muted" numberOfLines={1}>
            {`@${authorHandle}`}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {authorHandle === '' ? (
        <View style={styles.author}>{author}</View>
      ) : (
        <Touchable
          accessibilityHint="Shows this author's posts in your vault"
          onPress={() => filterByAuthor(authorHandle)}
          style={styles.author}>
          {author}
        </Touchable>
      )}
      <PostStateChip post={post} />
    </View>
  );
};

const styles = StyleSheet.create({
  // With large text the state chip wraps below the author.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  author: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  names: {flex: 1},
  name: {textAlign: 'left'},
});
