import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {useState, type ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import type {CollectionSummary} from '../../../types/organizing';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {SelectionMark} from '../../Common/SelectionMark';
import {Sheet} from '../../Modals/Sheet';

const VAULT_SCOPE = {id: null, title: 'Whole vault', icon: faBoxArchive};

interface ScopeRowProps {
  collections: readonly CollectionSummary[];
  /** Null for the whole vault. */
  collectionId: string | null;
  postCount: number | undefined;
  onChange(collectionId: string | null): void;
}

export const ScopeRow = ({
  collections,
  collectionId,
  postCount,
  onChange,
}: ScopeRowProps): ReactElement => {
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = (): void => setIsChoosing(false);
  const scopes = [
    VAULT_SCOPE,
    ...collections.map(({id, name}) => ({id, title: name, icon: faFolder})),
  ];
  const {title, icon} = scopes.find(({id}) => id === collectionId) ?? {
    title: 'Collection',
    icon: faFolder,
  };
  const hasChoice = collections.length > 0;
  return (
    <>
      <RowGroup>
        <Row
          icon={icon}
          title={title}
          subtitle={
            postCount === undefined
              ? 'Counting…'
              : formatCount(postCount, 'post')
          }
          value={hasChoice ? 'Change' : undefined}
          onPress={hasChoice ? () => setIsChoosing(true) : undefined}
        />
      </RowGroup>
      <Sheet
        isVisible={isChoosing}
        onClose={closeSheet}
        title="What to export"
        headerAction={{label: 'Cancel', onPress: closeSheet}}
        rows={{
          items: scopes,
          getKey: ({id}) => id ?? 'vault',
          renderRow: ({id, ...rowProps}) => (
            <Row
              {...rowProps}
              role="radio"
              aria-checked={id === collectionId}
              trailing={<SelectionMark isSelected={id === collectionId} />}
              onPress={() => {
                closeSheet();
                onChange(id);
              }}
            />
          ),
        }}
      />
    </>
  );
};
