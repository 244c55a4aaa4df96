import {v4 as createUuid} from 'uuid';
import type {Label, LabelChanges} from '../../Database/Backups/restoreLabels';

interface LabelSides {
  localLabels: readonly Label[];
  /** The labels of the snapshot that are to be restored. */
  snapshotLabels: readonly Label[];
  /** Collections match by id, then by name. Tags match by name only. */
  isMatchedById: boolean;
}

const indexLabels = (
  labels: readonly Label[],
  key: 'id' | 'nameKey',
): Map<string, Label> => new Map(labels.map(label => [label[key], label]));

/** Sorts `labels` after `precedingLabels`, in the order that they have. */
const sortAfter = (
  labels: readonly Label[],
  precedingLabels: readonly Label[],
): Label[] => {
  const offset = precedingLabels.reduce(
    (maximum, {sortIndex = 0}) => Math.max(maximum, sortIndex + 1),
    0,
  );
  return labels.map(label => ({
    ...label,
    sortIndex: offset + (label.sortIndex ?? 0),
  }));
};

/** Gives each label of the snapshot its local id. `nameCandidates` are the labels that a name can match. */
const assignLocalIds = (
  {localLabels, snapshotLabels, isMatchedById}: LabelSides,
  nameCandidates: readonly Label[],
): {mappings: LabelChanges['mappings']; labels: Label[]} => {
  const localById = indexLabels(localLabels, 'id');
  const localByName = indexLabels(nameCandidates, 'nameKey');
  const labels = snapshotLabels.map(label => {
    const sameId = localById.get(label.id);
    const match =
      (isMatchedById ? sameId : undefined) ?? localByName.get(label.nameKey);
    // A tag that was renamed here still holds the id.
    return {...label, id: match?.id ?? (sameId ? createUuid() : label.id)};
  });
  return {
    labels,
    mappings: labels.map((label, index) => ({
      snapshotId: snapshotLabels[index].id,
      localId: label.id,
    })),
  };
};

/** Local labels stay as they are, and the snapshot's other labels follow them. */
export const matchLabelsForMerge = (sides: LabelSides): LabelChanges => {
  const localById = indexLabels(sides.localLabels, 'id');
  const {mappings, labels} = assignLocalIds(sides, sides.localLabels);
  const newLabels = labels.filter(label => !localById.has(label.id));
  return {
    mappings,
    upserts: sortAfter(newLabels, sides.localLabels),
    removals: [],
  };
};

/** The snapshot's names and order apply. Another label stays only while a kept post uses it. */
export const matchLabelsForOverwrite = (sides: LabelSides): LabelChanges => {
  const {localLabels, snapshotLabels, isMatchedById} = sides;
  const snapshotById = indexLabels(snapshotLabels, 'id');
  const {mappings, labels} = assignLocalIds(
    sides,
    localLabels.filter(label => !(isMatchedById && snapshotById.has(label.id))),
  );
  const restoredById = indexLabels(labels, 'id');
  const restoredByName = indexLabels(labels, 'nameKey');
  const unmatchedLabels = localLabels.filter(({id}) => !restoredById.has(id));
  const isRetained = (label: Label): boolean =>
    label.isUsed === 1 && !restoredByName.has(label.nameKey);

  const localById = indexLabels(localLabels, 'id');
  const isChanged = ({id, name, sortIndex = 0}: Label): boolean => {
    const local = localById.get(id);
    return local?.name !== name || (local.sortIndex ?? sortIndex) !== sortIndex;
  };
  return {
    mappings,
    upserts: [
      ...labels,
      ...sortAfter(unmatchedLabels.filter(isRetained), labels),
    ].filter(isChanged),
    removals: unmatchedLabels
      .filter(label => !isRetained(label))
      .map(({id, nameKey}) => ({
        id,
        replacementId: restoredByName.get(nameKey)?.id ?? null,
      })),
  };
};
