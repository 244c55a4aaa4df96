import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../Common/AppText';
import {ChipGroup} from '../../Common/Chip';

interface FilterSectionProps {
  title: string;
  /** Chips. */
  children: ReactNode;
}

export const FilterSection = ({
  title,
  children,
}: FilterSectionProps): ReactElement => (
  <View role="group" aria-label={title}>
    <AppText role="heading" variant="secondary" weight="semibold" tone="muted">
      {title}
    </AppText>
    <ChipGroup>{children}</ChipGroup>
  </View>
);
