import type {DateField, DateRange, PostQuery} from '../../../types/postQuery';
import {
  countMatchesByInterval,
  selectDateBounds,
} from '../../Database/Search/postCounts';
import {planQuery} from '../../Database/Search/queryPlan';
import {
  getDayInterval,
  getLocalDay,
  listDaysOfMonth,
} from '../../Helpers/localDays';
import type {Vault} from '../Vault/vault';

/**
 * Post counts by day (`YYYY-MM-DD`) of `month` (`YYYY-MM`), under all of `query` but its date
 * range. A day without posts is omitted.
 */
export const countPostsByDay = async (
  {database}: Vault,
  query: PostQuery,
  {field, month}: {field: DateField; month: string},
): Promise<Record<string, number>> => {
  const days = listDaysOfMonth(month);
  const plan = await planQuery(database, {
    ...query,
    filter: {...query.filter, dateRange: null},
    sort: {field, direction: 'ascending'},
  });
  const postCounts = await countMatchesByInterval(
    database,
    plan,
    days.map(day => getDayInterval(day, day)),
  );
  return Object.fromEntries(
    days
      .map((day, dayIndex) => [day, postCounts[dayIndex]] as const)
      .filter(([, postCount]) => postCount > 0),
  );
};

/** The first and last day that has a post. Null when no post has a known `field`. */
export const getDateBounds = async (
  {database}: Vault,
  field: DateField,
): Promise<Pick<DateRange, 'firstDay' | 'lastDay'> | null> => {
  const bounds = await selectDateBounds(database, field);
  return (
    bounds && {
      firstDay: getLocalDay(bounds.earliest),
      lastDay: getLocalDay(bounds.latest),
    }
  );
};
