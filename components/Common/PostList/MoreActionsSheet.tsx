import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faBroom} from '@fortawesome/free-solid-svg-icons/faBroom';
import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faFolderMinus} from '@fortawesome/free-solid-svg-icons/faFolderMinus';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import type {ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import {removePostsFromCollection} from '../../../lib/Services/Organizing/collections';
import {
  archivePosts,
  retryPosts,
} from '../../../lib/Services/Posts/archivePosts';
import {clearSelection} from '../../../lib/Stores/selectionStore';
import {showToast} from '../../../lib/Stores/toastStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import {ActionSheet, type SheetAction} from '../../Modals/ActionSheet';
import type {PostsSheetProps} from '../../Modals/postsSheet';
import {usePostListControls} from './postListContext';

export const MoreActionsSheet = ({
  postIds,
  ...sheetProps
}: PostsSheetProps): ReactElement => {
  const vault = useVault();
  const {queryStore, selectionStore, openSheet} = usePostListControls();
  const {collectionId} = queryStore.getInitialState().filter;
  const countText = formatCount(postIds.length, 'post');
  const {run} = useAction(
    async (applyChange: () => Promise<void>, message: string) => {
      await applyChange();
      clearSelection(selectionStore);
      showToast({message});
    },
    "Couldn't change these posts. Try again.",
  );

  const actions: SheetAction[] = [
    {
      title: 'Archive media',
      subtitle: 'Keep it on this phone',
      icon: faBoxArchive,
      onPress: () =>
        run(() => archivePosts(vault, postIds), `Archiving ${countText}`),
    },
    {
      title: 'Retry',
      subtitle: 'Load what failed or is missing',
      icon: faRotateRight,
      onPress: () =>
        run(() => retryPosts(vault, postIds), `Retrying ${countText}`),
    },
    {
      title: 'Export',
      subtitle: 'Save the media to Photos or Files',
      icon: faDownload,
      onPress: () => openSheet('export', postIds),
    },
    {
      title: 'Remove media',
      subtitle: 'Free space and keep the posts',
      icon: faBroom,
      isDanger: true,
      onPress: () => openSheet('removeMedia', postIds),
    },
  ];
  if (collectionId) {
    actions.unshift({
      title: 'Remove from this collection',
      subtitle: 'The posts stay in your vault',
      icon: faFolderMinus,
      onPress: () =>
        run(
          () => removePostsFromCollection(vault, postIds, collectionId),
          `Removed ${countText} from the collection`,
        ),
    });
  }
  return (
    <ActionSheet
      {...sheetProps}
      title={`${countText} selected`}
      actions={actions}
    />
  );
};
