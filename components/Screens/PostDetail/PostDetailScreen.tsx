import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {buildStatusUrl} from '../../../lib/Helpers/statusLinks';
import {usePost} from '../../../lib/Stores/usePost';
import type {RootStackParamList} from '../../../types/navigation';
import type {Post} from '../../../types/post';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {ErrorState} from '../../Common/ErrorState';
import {Screen} from '../../Common/Screen';
import {PostDetailView} from './PostDetailView';
import {PostSkeleton} from './PostLinkContent';

type PostDetailScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'PostDetail'
>;

export const PostDetailScreen = ({
  navigation,
  route: {
    params: {postId, query},
  },
}: PostDetailScreenProps): ReactElement => {
  const {data, hasFailed, reload} = usePost(postId);
  // A post that is deleted here stays on screen during the exit animation.
  const [deletedPost, setDeletedPost] = useState<Post | null>(null);
  const post = deletedPost ?? data;

  if (hasFailed && post?.id !== postId) {
    return (
      <Screen title="Post">
        <ErrorState
          title="Couldn't open this post"
          message="It's still in your vault."
          onRetry={reload}
        />
      </Screen>
    );
  }
  if (post === undefined) {
    return (
      <Screen title="Post">
        <PostSkeleton />
      </Screen>
    );
  }
  if (post === null) {
    const openAdd = (): void =>
      navigation.popTo('Tabs', {
        screen: 'Add',
        params: {prefilledUrl: buildStatusUrl(postId)},
      });
    return (
      <Screen title="Post">
        <EmptyState
          icon={faBoxArchive}
          title="This post is no longer in your vault"
          message="It was deleted from this phone. You can save it again if X still has it."
          action={{label: 'Save it again', onPress: openAdd}}>
          <Button label="Go back" variant="quiet" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <PostDetailView
      post={post}
      query={query}
      onStep={newPostId => navigation.setParams({postId: newPostId})}
      onDeleted={() => {
        setDeletedPost(post);
        navigation.goBack();
      }}
    />
  );
};
