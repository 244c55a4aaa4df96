import {faPhotoFilm} from '@fortawesome/free-solid-svg-icons/faPhotoFilm';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {formatBytes} from '../../../lib/Helpers/formatting';
import {sumTotals} from '../../../lib/Services/Storage/measureFiles';
import {Button} from '../../Common/Button';
import {ErrorState} from '../../Common/ErrorState';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {Screen} from '../../Common/Screen';
import {SectionTitle} from '../../Common/SectionTitle';
import {RowGroupSkeleton} from '../../Common/Skeleton';
import {useBackButton} from '../../Common/useBackButton';
import {RemoveMediaSheet} from '../../Modals/RemoveMediaSheet';
import {LargePostRow} from './LargePostRow';
import {LeftoverRows} from './LeftoverRows';
import {UsageCard} from './UsageCard';
import {useStorageUsage} from './useStorageUsage';

const TITLE = 'Storage used';

export const StorageScreen = (): ReactElement => {
  const navigation = useNavigation();
  const {largestPosts, hasFailed, reload, ...usage} = useStorageUsage();
  // Null outside the selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [removalIds, setRemovalIds] = useState<string[] | null>(null);
  const endSelection = (): void => setSelectedIds(null);
  useBackButton(useIsFocused() && selectedIds !== null, endSelection);

  if (hasFailed) {
    return (
      <Screen title={TITLE}>
        <ErrorState
          title="Couldn't measure your storage"
          message="Nothing was changed."
          onRetry={reload}
        />
      </Screen>
    );
  }

  const toggleSelection = (postId: string): void =>
    setSelectedIds(ids =>
      ids?.includes(postId)
        ? ids.filter(id => id !== postId)
        : [...(ids ?? []), postId],
    );
  const selectedPosts = (largestPosts ?? []).filter(({postId}) =>
    selectedIds?.includes(postId),
  );
  const selectionProps = selectedIds && {
    title: `${selectedPosts.length} selected`,
    subtitle: formatBytes(sumTotals(selectedPosts).bytes),
    closeAction: {label: 'Cancel selection', onPress: endSelection},
    actions: undefined,
    footer: (
      <Button
        label="Remove media"
        variant="danger"
        isDisabled={selectedPosts.length === 0}
        onPress={() => setRemovalIds(selectedPosts.map(({postId}) => postId))}
      />
    ),
  };

  return (
    <Screen
      title={TITLE}
      actions={
        !!largestPosts?.length && (
          <Button
            label="Select"
            variant="quiet"
            isCompact
            onPress={() => setSelectedIds([])}
          />
        )
      }
      {...selectionProps}>
      <UsageCard {...usage} />
      {usage.fileUsage && (
        <LeftoverRows usage={usage.fileUsage} onChanged={reload} />
      )}
      <SectionTitle>Largest posts</SectionTitle>
      {largestPosts ? (
        <RowGroup>
          {largestPosts.length === 0 && (
            <Row
              icon={faPhotoFilm}
              iconTint="neutral"
              title="No archived media"
              subtitle="Archive a post's videos, GIFs or images, and it shows here."
            />
          )}
          {largestPosts.map(largePost => {
            const {postId} = largePost;
            return (
              <LargePostRow
                key={postId}
                largePost={largePost}
                isSelected={selectedIds?.includes(postId)}
                onPress={() =>
                  selectedIds
                    ? toggleSelection(postId)
                    : navigation.navigate('PostDetail', {postId})
                }
                onLongPress={() => toggleSelection(postId)}
                onRemove={() => setRemovalIds([postId])}
              />
            );
          })}
        </RowGroup>
      ) : (
        <RowGroupSkeleton />
      )}
      {removalIds && (
        <RemoveMediaSheet
          isVisible
          postIds={removalIds}
          onClose={() => setRemovalIds(null)}
          onRemoved={endSelection}
        />
      )}
    </Screen>
  );
};
