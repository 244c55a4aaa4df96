import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import type {RestoreCounts} from '../../../types/snapshot';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';

const ROWS = [
  {
    key: 'addedCount',
    planned: 'Add',
    done: 'Added',
    icon: faPlus,
    tint: 'success',
  },
  {
    key: 'changedCount',
    planned: 'Change',
    done: 'Changed',
    icon: faPen,
    tint: 'warning',
  },
  {
    key: 'removedCount',
    planned: 'Remove',
    done: 'Removed',
    icon: faMinus,
    tint: 'danger',
  },
  {
    key: 'keptCount',
    planned: 'Keep',
    done: 'Kept',
    icon: faCheck,
    tint: 'info',
  },
] as const;

interface RestoreCountRowsProps {
  counts: RestoreCounts;
  stage: 'planned' | 'done';
}

export const RestoreCountRows = ({
  counts,
  stage,
}: RestoreCountRowsProps): ReactElement => (
  <RowGroup>
    {ROWS.map(row => (
      <Row
        key={row.key}
        icon={row.icon}
        iconTint={counts[row.key] > 0 ? row.tint : 'neutral'}
        title={row[stage]}
        value={formatCount(counts[row.key], 'post')}
      />
    ))}
  </RowGroup>
);
