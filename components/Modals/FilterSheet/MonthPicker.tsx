import {eachYearOfInterval} from 'date-fns/eachYearOfInterval';
import {format} from 'date-fns/format';
import {max} from 'date-fns/max';
import {min} from 'date-fns/min';
import {parseISO} from 'date-fns/parseISO';
import {setMonth} from 'date-fns/setMonth';
import {setYear} from 'date-fns/setYear';
import {useCallback, type ReactElement} from 'react';
import {getDateBounds} from '../../../lib/Services/Search/calendarCounts';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {DateField} from '../../../types/postQuery';
import {Chip} from '../../Common/Chip';
import {FilterSection} from './FilterSection';

interface MonthPickerProps {
  field: DateField;
  /** The first day of the month that the calendar shows. */
  month: Date;
  onYearChange(month: Date): void;
  onMonthChange(month: Date): void;
}

/** Offers every year from the oldest post's to the current one. */
export const MonthPicker = ({
  field,
  month,
  onYearChange,
  onMonthChange,
}: MonthPickerProps): ReactElement => {
  const {clock} = useVault();
  const {data: bounds} = useVaultQuery(
    useCallback((vault: Vault) => getDateBounds(vault, field), [field]),
  );
  const dates = [
    month,
    clock.now(),
    ...(bounds ? [parseISO(bounds.firstDay), parseISO(bounds.lastDay)] : []),
  ];
  const years = eachYearOfInterval({start: max(dates), end: min(dates)}).map(
    date => date.getFullYear(),
  );
  return (
    <>
      <FilterSection title="Year">
        {years.map(year => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === month.getFullYear()}
            onPress={() => onYearChange(setYear(month, year))}
          />
        ))}
      </FilterSection>
      <FilterSection title="Month">
        {Array.from({length: 12}, (_, monthIndex) =>
          setMonth(month, monthIndex),
        ).map(date => (
          <Chip
            key={date.getMonth()}
            label={format(date, 'MMM')}
            accessibilityLabel={format(date, 'MMMM')}
            isSelected={date.getMonth() === month.getMonth()}
            onPress={() => onMonthChange(date)}
          />
        ))}
      </FilterSection>
    </>
  );
};
