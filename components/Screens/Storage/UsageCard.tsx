import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  formatBytes,
  formatCount,
  formatNumber,
} from '../../../lib/Helpers/formatting';
import {sumTotals} from '../../../lib/Services/Storage/measureFiles';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {RADII, SPACING} from '../../../styles/metrics';
import {STORAGE_COLORS} from '../../../styles/storageColors';
import type {FileTotals, FileUsage, MediaUsage} from '../../../types/storage';
import {AppText} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {Skeleton} from '../../Common/Skeleton';
import {formatTotalBytes} from './formatTotals';

interface Category {
  key: keyof typeof STORAGE_COLORS;
  label: string;
  hasCount?: boolean;
  /** Listed only while it has files. */
  isOptional?: boolean;
}

const CATEGORIES: Category[] = [
  {key: 'video', label: 'Videos', hasCount: true},
  {key: 'gif', label: 'GIFs', hasCount: true},
  {key: 'image', label: 'Images', hasCount: true},
  {key: 'thumbnails', label: 'Thumbnails'},
  {key: 'snapshots', label: 'Snapshots', hasCount: true},
  {key: 'database', label: 'Database'},
  {key: 'keptMedia', label: 'Deleted posts', isOptional: true},
  {key: 'corruptDatabases', label: 'Damaged databases', isOptional: true},
];

interface UsageCardProps {
  /** Each is undefined while it loads. */
  mediaUsage: MediaUsage | undefined;
  fileUsage: FileUsage | undefined;
  freeBytes: number | undefined;
}

export const UsageCard = ({
  mediaUsage,
  fileUsage,
  freeBytes,
}: UsageCardProps): ReactElement => {
  const styles = useStyles();
  const totalsByKey: Partial<Record<Category['key'], FileTotals>> = {
    ...mediaUsage?.totalsByKind,
    ...fileUsage,
  };
  const total =
    mediaUsage && fileUsage && sumTotals(Object.values(totalsByKey));
  const categories = CATEGORIES.map(category => ({
    ...category,
    totals: totalsByKey[category.key],
    backgroundColor: STORAGE_COLORS[category.key],
  })).filter(({isOptional, totals}) => !isOptional || totals?.fileCount);

  return (
    <Card>
      <View style={styles.heading}>
        {total ? (
          <AppText variant="title" testID="storage-total">
            {formatBytes(total.bytes)}
          </AppText>
        ) : (
          <Skeleton width={84} height={25} />
        )}
        {freeBytes !== undefined && (
          <AppText variant="secondary" tone="muted">
            {`${formatBytes(freeBytes)} free on this phone`}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.bar}>
        {total &&
          categories.map(
            ({key, totals, backgroundColor}) =>
              !!totals?.bytes && (
                <View
                  key={key}
                  style={[
                    styles.segment,
                    {
                      backgroundColor,
                      flexGrow: (100 * totals.bytes) / total.bytes,
                    },
                  ]}
                />
              ),
          )}
      </View>
      {categories.map(({key, label, hasCount, totals, backgroundColor}) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={describeCategory(label, totals, hasCount)}
          style={styles.category}>
          <View style={[styles.dot, {backgroundColor}]} />
          <AppText style={styles.label}>
            {label}
            {hasCount && !!totals?.fileCount && (
              <AppText variant="secondary" tone="muted">
                {`  ${formatNumber(totals.fileCount)}`}
              </AppText>
            )}
          </AppText>
          {totals ? (
            <AppText weight="medium" style={styles.size}>
              {formatTotalBytes(totals)}
            </AppText>
          ) : (
            <Skeleton width={56} />
          )}
        </View>
      ))}
    </Card>
  );
};

const describeCategory = (
  label: string,
  totals: FileTotals | undefined,
  hasCount = false,
): string =>
  totals
    ? `${label}: ${formatTotalBytes(totals)}${hasCount ? `, ${formatCount(totals.fileCount, 'item')}` : ''}`
    : `${label}: loading`;

const useStyles = createThemedStyles(colors => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 18,
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {flexBasis: 3},
  category: {flexDirection: 'row', alignItems: 'center', gap: 10},
  dot: {width: 10, height: 10, borderRadius: RADII.round},
  label: {flex: 1},
  size: {fontVariant: ['tabular-nums']},
}));
