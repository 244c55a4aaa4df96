import type {ReactElement} from 'react';
import {formatBytes, formatCount} from '../../lib/Helpers/formatting';
import {getLocalMediaTotals} from '../../lib/Services/Posts/mediaTotals';
import {removeMedia} from '../../lib/Services/Storage/removeMedia';
import {showToast} from '../../lib/Stores/toastStore';
import {useAction} from '../../lib/Stores/useAction';
import {usePostSetQuery} from '../../lib/Stores/usePostSetQuery';
import {useVault} from '../../lib/Stores/vaultContext';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {
  describePosts,
  type PostsFormProps,
  type PostsSheetProps,
} from './postsSheet';
import {SheetLayout} from './SheetLayout';
import {SheetPortal} from './SheetPortal';

interface RemoveMediaFormProps extends PostsFormProps {
  /** Called after `onClose`, once the media is removed. */
  onRemoved?(): void;
}

export const RemoveMediaSheet = ({
  isVisible,
  ...formProps
}: PostsSheetProps & RemoveMediaFormProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={formProps.onClose}>
    <RemoveMediaForm {...formProps} />
  </SheetPortal>
);

const RemoveMediaForm = ({
  onClose,
  onRemoved,
  postIds,
}: RemoveMediaFormProps): ReactElement => {
  const vault = useVault();
  const {data: totals} = usePostSetQuery(getLocalMediaTotals, postIds);
  const confirm = useAction(async () => {
    const {bytes} = await getLocalMediaTotals(vault, postIds);
    await removeMedia(vault, postIds);
    onClose();
    onRemoved?.();
    showToast({
      message:
        bytes > 0
          ? `Media removed, ${formatBytes(bytes)} freed`
          : 'Archiving turned off',
    });
  }, "Couldn't remove all the media. Try again.");

  const getEffect = (): string => {
    if (!totals || confirm.isBusy) {
      return 'Removes the videos, GIFs and images from this phone.';
    }
    return totals.fileCount > 0
      ? `Removes ${formatCount(totals.fileCount, 'file')} from this phone and frees ${formatBytes(totals.bytes)}.`
      : 'No files are on this phone yet, so this only stops their downloads.';
  };

  return (
    <SheetLayout
      title={`Remove media from ${describePosts(postIds)}?`}
      footer={
        <>
          <Button
            label="Remove media"
            variant="danger"
            isBusy={confirm.isBusy}
            onPress={confirm.run}
          />
          <Button label="Cancel" variant="quiet" onPress={onClose} />
        </>
      }>
      <AppText tone="muted">
        {`${getEffect()} Text, thumbnails, ratings, tags and notes stay.`}
      </AppText>
      <Banner
        tint="warning"
        title="X may no longer have it"
        message="If a post was deleted or made private, its media can't be downloaded again."
      />
    </SheetLayout>
  );
};
