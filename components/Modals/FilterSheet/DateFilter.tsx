import {faCaretDown} from '@fortawesome/free-solid-svg-icons/faCaretDown';
import {faCaretUp} from '@fortawesome/free-solid-svg-icons/faCaretUp';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatDateRange,
  selectRangeDay,
  SORT_FIELD_LABELS,
} from '../../../lib/Helpers/postFilters';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import type {DateField, DateRange, PostQuery} from '../../../types/postQuery';
import {AppText} from '../../Common/AppText';
import {Chip, ChipGroup} from '../../Common/Chip';
import {Icon} from '../../Common/Icon';
import {IconButton} from '../../Common/IconButton';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {Touchable} from '../../Common/Touchable';
import {MonthPicker} from './MonthPicker';
import {RangeCalendar} from './RangeCalendar';

const FIELD_OPTIONS = (['savedAt', 'postedAt'] as const).map(value => ({
  value,
  label: SORT_FIELD_LABELS[value],
}));

interface DateFilterProps {
  query: PostQuery;
  onChange(dateRange: DateRange | null): void;
}

export const DateFilter = ({
  query,
  onChange,
}: DateFilterProps): ReactElement => {
  const {clock} = useVault();
  const {dateRange} = query.filter;
  const [field, setField] = useState<DateField>(dateRange?.field ?? 'savedAt');
  const [month, setMonth] = useState(() =>
    startOfMonth(dateRange ? parseISO(dateRange.firstDay) : clock.now()),
  );
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const monthTitle = format(month, 'MMMM yyyy');
  const step = isPickingMonth
    ? {name: 'year', monthCount: 12}
    : {name: 'month', monthCount: 1};

  return (
    <View style={styles.section}>
      <SegmentedControl
        label="Date"
        options={FIELD_OPTIONS}
        value={field}
        onChange={nextField => {
          setField(nextField);
          onChange(dateRange && {...dateRange, field: nextField});
        }}
      />
      <View style={styles.header}>
        <Touchable
          label={`${monthTitle}, choose month and year`}
          aria-expanded={isPickingMonth}
          onPress={() => setIsPickingMonth(!isPickingMonth)}
          style={styles.monthButton}>
          <AppText weight="semibold" style={styles.monthTitle}>
            {monthTitle}
          </AppText>
          <Icon
            icon={isPickingMonth ? faCaretUp : faCaretDown}
            size={14}
            tone="accent"
          />
        </Touchable>
        <IconButton
          icon={faChevronLeft}
          label={`Previous ${step.name}`}
          variant="plain"
          tone="muted"
          onPress={() => setMonth(addMonths(month, -step.monthCount))}
        />
        <IconButton
          icon={faChevronRight}
          label={`Next ${step.name}`}
          variant="plain"
          tone="muted"
          onPress={() => setMonth(addMonths(month, step.monthCount))}
        />
      </View>
      {isPickingMonth ? (
        <MonthPicker
          field={field}
          month={month}
          onYearChange={setMonth}
          onMonthChange={nextMonth => {
            setMonth(nextMonth);
            setIsPickingMonth(false);
          }}
        />
      ) : (
        <RangeCalendar
          query={query}
          field={field}
          month={format(month, 'yyyy-MM')}
          onDayPress={day => onChange(selectRangeDay(dateRange, field, day))}
        />
      )}
      {dateRange ? (
        <ChipGroup>
          <Chip
            label={formatDateRange(dateRange, clock.now())}
            isRemovable
            onPress={() => onChange(null)}
          />
        </ChipGroup>
      ) : (
        <AppText variant="secondary" tone="muted" style={styles.hint}>
          Tap a day, then another for a range.
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: SPACING.xs},
  header: {flexDirection: 'row', alignItems: 'center'},
  monthButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
  },
  monthTitle: {flexShrink: 1},
  // As tall as the chip that replaces it, so that the calendar does not move under the finger.
  hint: {paddingVertical: 13},
});
