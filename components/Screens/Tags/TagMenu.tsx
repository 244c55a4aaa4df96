import {faCodeMerge} from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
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
import {ActionSheet} from '../../Modals/ActionSheet';
import {ConfirmSheet} from '../../Modals/ConfirmSheet';
import {NameSheet} from '../../Modals/NameSheet';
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
  const [openSheet, setOpenSheet] = useState<
    'rename' | 'merge' | 'delete' | null
  >(null);
  const [mergeTarget, setMergeTarget] = useState<TagSummary | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const countText = formatCount(postCount, 'post');

  const merge = useAction(async (target: TagSummary) => {
    await mergeTags(vault, id, target.id);
    replaceVaultFilterTag(vault, id, target.id);
    showToast({message: `Merged “${name}” into “${target.name}”`});
  }, "Couldn't merge these tags. Try again.");

  const deletion = useAction(async () => {
    await deleteTag(vault, id);
    replaceVaultFilterTag(vault, id, null);
    showToast({message: `Deleted “${name}”`});
  }, "Couldn't delete this tag. Try again.");

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={name}
        subtitle={countText}
        actions={[
          {title: 'Rename', icon: faPen, onPress: () => setOpenSheet('rename')},
          ...(otherTags.length > 0
            ? [
                {
                  title: 'Merge into another tag',
                  icon: faCodeMerge,
                  onPress: () => setOpenSheet('merge'),
                },
              ]
            : []),
          {
            title: 'Delete tag',
            icon: faTrash,
            isDanger: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <NameSheet
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        title="Rename tag"
        label="Name"
        initialName={name}
        characterLimit={MAX_TAG_NAME_LENGTH}
        submitLabel="Save"
        onSubmit={newName => renameTag(vault, id, newName)}
      />
      <TagPickerSheet
        isVisible={openSheet === 'merge'}
        onClose={closeSheet}
        title={`Merge “${name}”`}
        subtitle="Choose the tag to keep."
        tags={otherTags}
        onTagPress={target => {
          closeSheet();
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
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete “${name}”?`}
        message={`The tag comes off ${countText}. No post is deleted.`}
        confirmLabel="Delete tag"
        isDanger
        onConfirm={deletion.run}
      />
    </>
  );
};
