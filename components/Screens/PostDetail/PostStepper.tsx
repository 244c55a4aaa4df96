import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {useCallback, type ReactElement} from 'react';
import {getAdjacentPostIds} from '../../../lib/Services/Search/searchPosts';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {ignoreChanges, useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import type {PostQuery} from '../../../types/postQuery';
import {IconButton} from '../../Common/IconButton';

interface PostStepperProps {
  postId: string;
  query: PostQuery;
  onStep(postId: string): void;
}

/** The Previous and Next buttons. */
export const PostStepper = ({
  postId,
  query,
  onStep,
}: PostStepperProps): ReactElement => {
  const {data: {previousPostId, nextPostId} = {}} = useVaultQuery(
    useCallback(
      (vault: Vault) => getAdjacentPostIds(vault, query, postId),
      [query, postId],
    ),
    // The neighbors stay as they were on opening: rating a post moves it in a list that is sorted by rating.
    ignoreChanges,
  );
  return (
    <>
      <IconButton
        icon={faChevronUp}
        label="Previous post"
        variant="plain"
        isDisabled={!previousPostId}
        onPress={() => previousPostId && onStep(previousPostId)}
      />
      <IconButton
        icon={faChevronDown}
        label="Next post"
        variant="plain"
        isDisabled={!nextPostId}
        onPress={() => nextPostId && onStep(nextPostId)}
      />
    </>
  );
};
