import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import {retryPosts} from '../../../lib/Services/Posts/archivePosts';
import {listAllPostIds} from '../../../lib/Services/Search/searchPosts';
import {createPostQueryStore} from '../../../lib/Stores/postQueryStore';
import {showToast} from '../../../lib/Stores/toastStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {PostListScreen} from '../../Common/PostList/PostListScreen';

export const MissingMediaScreen = (): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const [queryStore] = useState(() =>
    createPostQueryStore({hasMissingMedia: true}),
  );
  const downloadAgain = useAction(async () => {
    const postIds = await listAllPostIds(vault, queryStore.getState());
    await retryPosts(vault, postIds);
    showToast({
      message: `Queued the media of ${formatCount(postIds.length, 'post')}`,
    });
  }, "Couldn't start the downloads. Try again.");

  return (
    <PostListScreen
      title="Missing media"
      queryStore={queryStore}
      footer={
        <Button
          label="Download again"
          icon={faDownload}
          isBusy={downloadAgain.isBusy}
          onPress={downloadAgain.run}
        />
      }
      emptyState={
        <EmptyState
          icon={faCircleCheck}
          tint="success"
          title="No missing media"
          message="Downloads that are still running show their progress in the Vault."
          action={{
            label: 'Go to Vault',
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Vault'}, {pop: true}),
          }}
        />
      }
    />
  );
};
