import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SORT_FIELD_LABELS} from '../../lib/Helpers/postFilters';
import type {PostSort, SortField} from '../../types/postQuery';
import type {IconDefinition} from '../Common/Icon';
import {Row} from '../Common/Row';
import {RowGroup} from '../Common/RowGroup';
import {SegmentedControl} from '../Common/SegmentedControl';
import {SelectionMark} from '../Common/SelectionMark';
import {Sheet} from './Sheet';

const SORT_OPTIONS: readonly {field: SortField; icon: IconDefinition}[] = [
  {field: 'savedAt', icon: faBookmark},
  {field: 'postedAt', icon: faCalendarDay},
  {field: 'rating', icon: faStar},
];

interface SortSheetProps {
  isVisible: boolean;
  onClose(): void;
  sort: PostSort;
  onChange(sort: PostSort): void;
}

export const SortSheet = ({
  sort,
  onChange,
  ...sheetProps
}: SortSheetProps): ReactElement => {
  const isByRating = sort.field === 'rating';
  return (
    <Sheet
      {...sheetProps}
      title="Sort"
      headerAction={{label: 'Done', onPress: sheetProps.onClose}}>
      <View role="radiogroup" aria-label="Sort by">
        <RowGroup>
          {SORT_OPTIONS.map(({field, icon}) => (
            <Row
              key={field}
              role="radio"
              aria-checked={field === sort.field}
              icon={icon}
              title={SORT_FIELD_LABELS[field]}
              trailing={<SelectionMark isSelected={field === sort.field} />}
              onPress={() => onChange({...sort, field})}
            />
          ))}
        </RowGroup>
      </View>
      <SegmentedControl
        label="Direction"
        options={[
          {
            value: 'descending',
            label: isByRating ? 'Highest first' : 'Newest first',
          },
          {
            value: 'ascending',
            label: isByRating ? 'Lowest first' : 'Oldest first',
          },
        ]}
        value={sort.direction}
        onChange={direction => onChange({...sort, direction})}
      />
    </Sheet>
  );
};
