import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {useDownloadProgress} from '../../lib/Stores/useDownloadStatus';
import {usePostStatus} from '../../lib/Stores/usePostStatus';
import type {Tint} from '../../styles/tones';
import type {Post, PostState} from '../../types/post';
import type {IconDefinition} from './Icon';
import {StateChip} from './StateChip';

export const POST_STATE_APPEARANCES: Record<
  PostState,
  {icon: IconDefinition; tint?: Tint}
> = {
  saved: {icon: faBookmark},
  archiving: {icon: faArrowDown, tint: 'info'},
  archived: {icon: faCircleCheck},
  degraded: {icon: faTriangleExclamation, tint: 'warning'},
  failed: {icon: faCircleExclamation, tint: 'danger'},
};

interface PostStateChipProps {
  post: Post;
}

export const PostStateChip = ({post}: PostStateChipProps): ReactElement => {
  const {label, isWaiting} = usePostStatus(post);
  const progress = useDownloadProgress(post);
  return isWaiting ? (
    <StateChip label={label} icon={faClock} />
  ) : (
    <StateChip
      {...POST_STATE_APPEARANCES[post.state]}
      label={
        progress === null ? label : `${label} ${Math.round(progress * 100)}%`
      }
    />
  );
};
