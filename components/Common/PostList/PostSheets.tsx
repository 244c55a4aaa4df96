import type {ReactElement} from 'react';
import {
  clearSelection,
  pruneSelection,
} from '../../../lib/Stores/selectionStore';
import {useLayoutQuery} from '../../../lib/Stores/usePostList';
import {useVault} from '../../../lib/Stores/vaultContext';
import {CollectionSheet} from '../../Modals/CollectionSheet';
import {DeleteSheet} from '../../Modals/DeleteSheet';
import {ExportSheet} from '../../Modals/ExportSheet';
import {RatingSheet} from '../../Modals/RatingSheet';
import {RemoveMediaSheet} from '../../Modals/RemoveMediaSheet';
import {TagSheet} from '../../Modals/TagSheet';
import {MoreActionsSheet} from './MoreActionsSheet';
import {usePostListControls, type PostSheetKind} from './postListContext';

export interface PostSheetRequest {
  kind: PostSheetKind;
  postIds: readonly string[];
}

interface PostSheetsProps extends PostSheetRequest {
  onClose(): void;
}

/** The sheet that acts on the swiped post or on the selection. */
export const PostSheets = ({
  kind,
  postIds,
  onClose,
}: PostSheetsProps): ReactElement => {
  const vault = useVault();
  const {queryStore, selectionStore} = usePostListControls();
  const query = useLayoutQuery(queryStore);
  const sheetProps = {
    isVisible: true,
    postIds,
    onClose: () => {
      onClose();
      pruneSelection(vault, selectionStore, query).catch(vault.logError);
    },
  };
  const endSelection = (): void => clearSelection(selectionStore);
  switch (kind) {
    case 'tags':
      return <TagSheet {...sheetProps} />;
    case 'rating':
      return <RatingSheet {...sheetProps} />;
    case 'collections':
      return <CollectionSheet {...sheetProps} />;
    case 'delete':
      return <DeleteSheet {...sheetProps} onDeleted={endSelection} />;
    case 'export':
      return <ExportSheet {...sheetProps} />;
    case 'removeMedia':
      return <RemoveMediaSheet {...sheetProps} onRemoved={endSelection} />;
    case 'more':
      return <MoreActionsSheet {...sheetProps} />;
  }
};
