import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useState, type ReactElement} from 'react';
import {
  MAX_COLLECTION_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
  parseCollectionName,
  parseTagName,
} from '../../../lib/Helpers/userText';
import {listCollections} from '../../../lib/Services/Organizing/collections';
import {listTags} from '../../../lib/Services/Organizing/tags';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {Row} from '../../Common/Row';
import {SelectionMark} from '../../Common/SelectionMark';
import {RowGroupSkeleton} from '../../Common/Skeleton';
import {NameSheet} from '../../Modals/NameSheet';
import {SheetLayout} from '../../Modals/SheetLayout';
import {SheetPortal} from '../../Modals/SheetPortal';

const LABEL_KINDS = {
  tag: {
    title: 'Tag',
    icon: faTag,
    characterLimit: MAX_TAG_NAME_LENGTH,
    parseName: parseTagName,
    listLabels: listTags,
  },
  collection: {
    title: 'Collection',
    icon: faFolder,
    characterLimit: MAX_COLLECTION_NAME_LENGTH,
    parseName: parseCollectionName,
    listLabels: listCollections,
  },
};

interface LabelRowProps {
  kind: keyof typeof LABEL_KINDS;
  name: string | null;
  onChange(name: string | null): void;
}

/** Chooses the tag or the collection of an import. A new one is created only by the import. */
export const LabelRow = ({
  kind,
  name,
  onChange,
}: LabelRowProps): ReactElement => {
  const {title, icon, characterLimit, parseName} = LABEL_KINDS[kind];
  const [openSheet, setOpenSheet] = useState<'choice' | 'name' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={name ?? 'None'}
        onPress={() => setOpenSheet('choice')}
      />
      <SheetPortal isVisible={openSheet === 'choice'} onClose={closeSheet}>
        <LabelChooser
          kind={kind}
          name={name}
          onChange={chosenName => {
            onChange(chosenName);
            closeSheet();
          }}
          onClose={closeSheet}
          onNewPress={() => setOpenSheet('name')}
        />
      </SheetPortal>
      <NameSheet
        isVisible={openSheet === 'name'}
        onClose={closeSheet}
        title={`New ${kind}`}
        label={`${title} name`}
        characterLimit={characterLimit}
        submitLabel={`Use this ${kind}`}
        onSubmit={async typedName => onChange(parseName(typedName))}
      />
    </>
  );
};

interface LabelChooserProps extends LabelRowProps {
  onNewPress(): void;
  onClose(): void;
}

const LabelChooser = ({
  kind,
  name,
  onChange,
  onNewPress,
  onClose,
}: LabelChooserProps): ReactElement => {
  const {title, listLabels} = LABEL_KINDS[kind];
  const {
    data: labels,
    hasFailed,
    reload,
  } = useVaultQuery<{name: string}[]>(listLabels);
  const renderChoice = (choice: string | null): ReactElement => (
    <Row
      role="radio"
      aria-checked={choice === name}
      title={choice ?? `No ${kind}`}
      trailing={<SelectionMark isSelected={choice === name} />}
      onPress={() => onChange(choice)}
    />
  );
  return (
    <SheetLayout
      title={title}
      subtitle="For every post of this import"
      headerAction={{label: 'Cancel', onPress: onClose}}
      rows={
        labels && {
          items: [...new Set([null, name, ...labels.map(label => label.name)])],
          getKey: choice => JSON.stringify(choice),
          renderRow: renderChoice,
        }
      }
      footer={
        <Button
          label={`New ${kind}`}
          icon={faPlus}
          variant="secondary"
          onPress={onNewPress}
        />
      }>
      {hasFailed ? (
        <Banner
          tint="danger"
          message={`Couldn't load your ${kind}s.`}
          action={{label: 'Try again', onPress: reload}}
        />
      ) : (
        <RowGroupSkeleton rowCount={2} />
      )}
    </SheetLayout>
  );
};
