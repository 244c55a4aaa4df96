import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {AppText} from './AppText';

interface SectionTitleProps {
  children: string;
}

export const SectionTitle = ({children}: SectionTitleProps): ReactElement => (
  <AppText
    role="heading"
    variant="secondary"
    weight="semibold"
    tone="muted"
    style={styles.title}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  // Offsets the gap of Screen and Sheet, so that the title is closer to its own section.
  title: {marginTop: SPACING.xs, marginBottom: -SPACING.xs},
});
