import {faFolderPlus} from '@fortawesome/free-solid-svg-icons/faFolderPlus';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import type {IconDefinition} from '../Icon';
import type {PostSheetKind} from './postListContext';

export interface PostAction {
  kind: PostSheetKind;
  label: string;
  icon: IconDefinition;
  isDanger?: boolean;
}

/** Offered by a swipe, as accessibility actions, and for a selection. */
export const POST_ACTIONS: readonly PostAction[] = [
  {kind: 'tags', label: 'Tag', icon: faTag},
  {kind: 'rating', label: 'Rate', icon: faStar},
  {kind: 'collections', label: 'Collect', icon: faFolderPlus},
  {kind: 'delete', label: 'Delete', icon: faTrash, isDanger: true},
];
