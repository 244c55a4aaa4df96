import {faCodeMerge} from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import {useState, type ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import {MAX_TAG_NAME_LENGTH} from '../../../lib/Helpers/userText';
import {
  deleteTag,
  mergeTags,
  renameTag,
} from '../../../lib/Services/Organizing/tags';
import {replaceVaultFilterTag} from '../../../lib/Stores/postQueryStore';
import {showToast} from '../../../lib/Stores/toastStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {TagSummary} from '../../../types/organizing';
import {ConfirmSheet} from '../../Modals/ConfirmSheet';
import {LabelMenu} from '../../Modals/LabelMenu';
import {TagPickerSheet} from '../../Modals/TagPickerSheet';

interface TagMenuProps {
  isVisible: boolean;
  onClose(): void;
  tag: TagSummary;
  otherTags: readonly TagSummary[];
}

/** The actions of a tag. It must stay mounted after it closes, for the sheets that follow. */
export const TagMenu = ({
  tag: {id, name, postCount},
  otherTags,
  ...sheetProps
}: TagMenuProps): ReactElement => {
  const vault = useVault();
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const [mergeTarget, setMergeTarget] = useState<TagSummary | null>(null);
  const countText = formatCount(postCount, 'post');

  const merge = useAction(async (target: TagSummary) => {
    await mergeTags(vault, id, target.id);
    replaceVaultFilterTag(vault, id, target.id);
    showToast({message: `Merged “${name}” into “${target.name}”`});
  }, "Couldn't merge these tags. Try again.");

  const mergeAction = {
    title: 'Merge into another tag',
    icon: faCodeMerge,
    onPress: () => setIsChoosingTarget(true),
  };

  return (
    <>
      <LabelMenu
        {...sheetProps}
        kind="tag"
        name={name}
        subtitle={countText}
        characterLimit={MAX_TAG_NAME_LENGTH}
        actions={otherTags.length > 0 ? [mergeAction] : []}
        deleteMessage={`The tag comes off ${countText}. No post is deleted.`}
        onRename={newName => renameTag(vault, id, newName)}
        onDelete={async () => {
          await deleteTag(vault, id);
          replaceVaultFilterTag(vault, id, null);
        }}
      />
      <TagPickerSheet
        isVisible={isChoosingTarget}
        onClose={() => setIsChoosingTarget(false)}
        title={`Merge “${name}”`}
        subtitle="Choose the tag to keep."
        tags={otherTags}
        onTagPress={target => {
          setIsChoosingTarget(false);
          setMergeTarget(target);
        }}
      />
      {mergeTarget && (
        <ConfirmSheet
          isVisible
          onClose={() => setMergeTarget(null)}
          title={`Merge “${name}” into “${mergeTarget.name}”?`}
          message={`“${mergeTarget.name}” replaces “${name}” on ${countText}. You can't undo this.`}
          confirmLabel="Merge tags"
          onConfirm={() => merge.run(mergeTarget)}
        />
      )}
    </>
  );
};
