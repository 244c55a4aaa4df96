import {Fragment, type ReactElement} from 'react';
import {Text} from 'react-native';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import type {MatchedText} from './cardTexts';

/** Goes inside an `AppText`. */
export const HighlightedText = ({text, ranges}: MatchedText): ReactElement => {
  const styles = useStyles();
  return (
    <>
      {text.slice(0, ranges[0]?.start)}
      {ranges.map(({start, end}, index) => (
        <Fragment key={start}>
          <Text testID="search-match" style={styles.match}>
            {text.slice(start, end)}
          </Text>
          {text.slice(end, ranges[index + 1]?.start)}
        </Fragment>
      ))}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  match: {color: colors.onAccentSoft, backgroundColor: colors.accentSoft},
}));
