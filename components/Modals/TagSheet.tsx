import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useCallback, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {formatCount, formatNumber} from '../../lib/Helpers/formatting';
import {reportFailure} from '../../lib/Helpers/reportFailure';
import {MAX_TAG_NAME_LENGTH} from '../../lib/Helpers/userText';
import {
  addTagsToPosts,
  listTagsOfPosts,
  removeTagsFromPosts,
  suggestTags,
} from '../../lib/Services/Organizing/tags';
import type {Vault} from '../../lib/Services/Vault/vault';
import {useAction} from '../../lib/Stores/useAction';
import {usePostSetQuery} from '../../lib/Stores/usePostSetQuery';
import {useVaultQuery} from '../../lib/Stores/useVaultQuery';
import {useVault} from '../../lib/Stores/vaultContext';
import {SPACING, TOUCH_TARGET_SIZE} from '../../styles/metrics';
import type {TagSummary} from '../../types/organizing';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {Chip, ChipGroup} from '../Common/Chip';
import {SectionTitle} from '../Common/SectionTitle';
import {Skeleton} from '../Common/Skeleton';
import {TextField} from '../Common/TextField';
import {ConfirmSheet} from './ConfirmSheet';
import {DiscardConfirmation} from './DiscardConfirmation';
import {
  describePosts,
  type PostsFormProps,
  type PostsSheetProps,
} from './postsSheet';
import {SheetLayout} from './SheetLayout';
import {SheetPortal} from './SheetPortal';

export const TagSheet = ({
  isVisible,
  ...formProps
}: PostsSheetProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={formProps.onClose}>
    <TagForm {...formProps} />
  </SheetPortal>
);

const TagForm = ({onClose, postIds}: PostsFormProps): ReactElement => {
  const vault = useVault();
  const [typedName, setTypedName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {data: suggestions} = useVaultQuery(
    useCallback(
      (openVault: Vault) => suggestTags(openVault, postIds, typedName),
      [postIds, typedName],
    ),
  );

  const addTag = useAction(async (name: string, onAdded?: () => void) => {
    try {
      await addTagsToPosts(vault, postIds, [name]);
      // Text that was typed during the write belongs to the next tag.
      setTypedName(text => (text === typedName ? '' : text));
      setErrorMessage(null);
      onAdded?.();
    } catch (error) {
      setErrorMessage(
        reportFailure(vault, error, "Couldn't add this tag. Try again."),
      );
    }
  });

  return (
    <SheetLayout
      title="Tags"
      headerAction={{
        label: 'Done',
        onPress: () =>
          typedName.trim() && !addTag.isBusy
            ? addTag.run(typedName, onClose)
            : onClose(),
      }}>
      <TextField
        label="Tag name"
        placeholder="Add or find a tag"
        isLabelHidden
        value={typedName}
        error={errorMessage}
        characterLimit={MAX_TAG_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => {
          setTypedName(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={() => addTag.run(typedName)}
        trailing={
          <Button
            label="Add"
            isBusy={addTag.isBusy}
            onPress={() => addTag.run(typedName)}
          />
        }
      />
      <SectionTitle>Suggestions</SectionTitle>
      {/* One line of a constant height, so that the field does not move while typing. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.suggestions}
        contentContainerStyle={styles.suggestionRow}>
        {suggestions?.length === 0 && (
          <AppText tone="muted">
            {typedName ? 'No matches' : 'Type a name to create a tag'}
          </AppText>
        )}
        {suggestions?.map(name => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={`Add ${name}`}
            icon={faPlus}
            onPress={() => addTag.run(name)}
          />
        ))}
      </ScrollView>
      <SectionTitle>{`On ${describePosts(postIds)}`}</SectionTitle>
      <AttachedTags postIds={postIds} />
      {typedName.trim() !== '' && <DiscardConfirmation onDiscard={onClose} />}
    </SheetLayout>
  );
};

/** Removing a tag from several posts needs a confirmation, because adding it again would tag all of them. */
const AttachedTags = ({
  postIds,
}: Pick<PostsFormProps, 'postIds'>): ReactElement => {
  const vault = useVault();
  const {
    data: tags,
    hasFailed,
    reload,
  } = usePostSetQuery(listTagsOfPosts, postIds);
  const [tagToRemove, setTagToRemove] = useState<TagSummary | null>(null);
  const removeTag = useAction(
    (tag: TagSummary) => removeTagsFromPosts(vault, postIds, [tag.id]),
    "Couldn't remove this tag. Try again.",
  );

  if (!tags) {
    return hasFailed ? (
      <Banner
        tint="danger"
        message="Couldn't load the tags."
        action={{label: 'Try again', onPress: reload}}
      />
    ) : (
      <Skeleton width="50%" height={34} />
    );
  }
  return (
    <ChipGroup>
      {tags.length === 0 && (
        <AppText tone="muted" style={styles.noTags}>
          No tags yet
        </AppText>
      )}
      {tags.map(tag => (
        <Chip
          key={tag.id}
          label={
            tag.postCount < postIds.length
              ? `${tag.name} (${formatNumber(tag.postCount)})`
              : tag.name
          }
          isRemovable
          onPress={() =>
            postIds.length > 1 ? setTagToRemove(tag) : removeTag.run(tag)
          }
        />
      ))}
      {tagToRemove && (
        <ConfirmSheet
          isVisible
          onClose={() => setTagToRemove(null)}
          title={`Remove “${tagToRemove.name}”?`}
          message={`The tag comes off ${formatCount(tagToRemove.postCount, 'selected post')}.`}
          confirmLabel="Remove tag"
          isDanger
          onConfirm={() => removeTag.run(tagToRemove)}
        />
      )}
    </ChipGroup>
  );
};

const styles = StyleSheet.create({
  suggestions: {marginHorizontal: -SPACING.page},
  suggestionRow: {
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.page,
  },
  noTags: {paddingVertical: SPACING.md},
});
