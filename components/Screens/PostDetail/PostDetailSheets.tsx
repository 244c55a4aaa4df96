import {faBroom} from '@fortawesome/free-solid-svg-icons/faBroom';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useMemo, type ReactElement} from 'react';
import {formatDateTime} from '../../../lib/Helpers/formatting';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import type {Post} from '../../../types/post';
import {ActionSheet, type SheetAction} from '../../Modals/ActionSheet';
import {CollectionSheet} from '../../Modals/CollectionSheet';
import {DeleteSheet} from '../../Modals/DeleteSheet';
import {ExportSheet} from '../../Modals/ExportSheet';
import {RemoveMediaSheet} from '../../Modals/RemoveMediaSheet';
import {TagSheet} from '../../Modals/TagSheet';

export type PostSheetName =
  'more' | 'tags' | 'collections' | 'export' | 'removeMedia' | 'delete';

interface PostDetailSheetsProps {
  post: Post;
  sheetName: PostSheetName | null;
  onSheetChange(sheetName: PostSheetName | null): void;
  onDeleted(): void;
}

export const PostDetailSheets = ({
  post,
  sheetName,
  onSheetChange,
  onDeleted,
}: PostDetailSheetsProps): ReactElement => {
  const {filterByAuthor} = useVaultFilters();
  const postIds = useMemo(() => [post.id], [post.id]);
  const onClose = (): void => onSheetChange(null);
  const sheetProps = {postIds, onClose};

  const moreActions: SheetAction[] = [
    {title: 'Edit tags', icon: faTag, onPress: () => onSheetChange('tags')},
  ];
  if (post.authorHandle !== '') {
    moreActions.push({
      title: `Saved posts by @${post.authorHandle}`,
      icon: faUser,
      onPress: () => filterByAuthor(post.authorHandle),
    });
  }
  if (
    post.queuedDownloads !== 'none' ||
    post.media.some(item => item.status === 'done')
  ) {
    moreActions.push({
      title: 'Remove media',
      subtitle: 'Frees space and keeps the post',
      icon: faBroom,
      isDanger: true,
      onPress: () => onSheetChange('removeMedia'),
    });
  }

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'more'}
        onClose={onClose}
        title="More actions"
        subtitle={`Saved ${formatDateTime(post.savedAt)}`}
        actions={moreActions}
      />
      <TagSheet isVisible={sheetName === 'tags'} {...sheetProps} />
      <CollectionSheet
        isVisible={sheetName === 'collections'}
        {...sheetProps}
      />
      <ExportSheet isVisible={sheetName === 'export'} {...sheetProps} />
      <RemoveMediaSheet
        isVisible={sheetName === 'removeMedia'}
        {...sheetProps}
      />
      <DeleteSheet
        isVisible={sheetName === 'delete'}
        onDeleted={onDeleted}
        {...sheetProps}
      />
    </>
  );
};
