import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {createContext, useCallback, useContext, type ReactElement} from 'react';
import {View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {formatCount} from '../../../lib/Helpers/formatting';
import {countPostsByDay} from '../../../lib/Services/Search/calendarCounts';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {
  COMPACT_FONT_SCALE,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../styles/metrics';
import type {DateField, DateRange, PostQuery} from '../../../types/postQuery';
import {AppText} from '../../Common/AppText';
import {Touchable} from '../../Common/Touchable';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const MAX_BADGE_COUNT = 999;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

interface CalendarMarks {
  countsByDay?: Record<string, number>;
  dateRange: DateRange | null;
}

const CalendarMarksContext = createContext<CalendarMarks>({dateRange: null});

interface RangeCalendarProps {
  /** Provides the selected range, and the other filters for the counts. */
  query: PostQuery;
  field: DateField;
  /** `YYYY-MM` */
  month: string;
  onDayPress(day: string): void;
}

/** One month, with the number of matching posts on each day. */
export const RangeCalendar = ({
  query,
  field,
  month,
  onDayPress,
}: RangeCalendarProps): ReactElement => {
  const styles = useStyles();
  const {data: countsByDay} = useVaultQuery(
    useCallback(
      (vault: Vault) => countPostsByDay(vault, query, {field, month}),
      [query, field, month],
    ),
  );
  return (
    <CalendarMarksContext
      value={{countsByDay, dateRange: query.filter.dateRange}}>
      <Calendar
        initialDate={`${month}-01`}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        onDayPress={({dateString}) => onDayPress(dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </CalendarMarksContext>
  );
};

const WeekdayHeader = (): ReactElement => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="muted"
          isCentered
          style={styles.weekday}>
          {initial}
        </AppText>
      ))}
    </View>
  );
};

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  onPress?(date?: DateData): void;
}

const CalendarDay = ({
  date,
  state,
  onPress,
}: CalendarDayProps): ReactElement | null => {
  const styles = useStyles();
  const {countsByDay, dateRange} = useContext(CalendarMarksContext);
  if (!date) {
    return null;
  }
  const day = date.dateString;
  const postCount = countsByDay?.[day] ?? 0;
  const isInRange =
    dateRange !== null && dateRange.firstDay <= day && day <= dateRange.lastDay;
  const isFirst = day === dateRange?.firstDay;
  const isLast = day === dateRange?.lastDay;
  const isEndpoint = isFirst || isLast;
  const defaultTone = postCount > 0 ? 'default' : 'muted';
  const rangeTone = isEndpoint ? 'onAccent' : 'onAccentSoft';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isInRange}
      label={`${format(parseISO(day), 'MMMM d, yyyy')}, ${formatCount(postCount, 'post')}`}
      onPress={() => onPress?.(date)}
      style={styles.day}>
      <View
        style={[
          isInRange && styles.band,
          isFirst && styles.bandStart,
          isLast && styles.bandEnd,
        ]}>
        <View style={[styles.number, isEndpoint && styles.endpoint]}>
          <AppText
            weight={state === 'today' ? 'bold' : 'regular'}
            tone={isInRange ? rangeTone : defaultTone}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {date.day}
          </AppText>
        </View>
      </View>
      {postCount > 0 && (
        <View style={[styles.badge, isEndpoint && styles.endpointBadge]}>
          <AppText
            weight="bold"
            tone={isEndpoint ? 'accent' : 'onAccent'}
            maxFontSizeMultiplier={1}
            style={styles.badgeText}>
            {postCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : postCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  // At 320 points, seven touch targets extend into the page margin.
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAY_INITIALS.length * TOUCH_TARGET_SIZE,
    paddingLeft: 0,
    paddingRight: 0,
  },
  weekdays: {flexDirection: 'row', paddingBottom: SPACING.xs},
  weekday: {flex: 1},
  day: {alignSelf: 'stretch'},
  band: {backgroundColor: colors.accentSoft},
  bandStart: {
    borderTopLeftRadius: RADII.chip,
    borderBottomLeftRadius: RADII.chip,
  },
  bandEnd: {
    borderTopRightRadius: RADII.chip,
    borderBottomRightRadius: RADII.chip,
  },
  number: {
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
  },
  endpoint: {backgroundColor: colors.accent},
  badge: {
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 15,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  endpointBadge: {backgroundColor: colors.surface},
  badgeText: {fontSize: 10, lineHeight: 13},
}));
