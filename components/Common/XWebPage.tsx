import {useState, type ReactElement} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {showToast} from '../../lib/Stores/toastStore';
import {createThemedStyles, useTheme} from '../../lib/Stores/useTheme';
import {useNativeViews} from '../../lib/Stores/vaultContext';
import type {WebViewProps} from '../../types/views';
import {ErrorState} from './ErrorState';

/** A visible page of X, with its loading and error states. */
export const XWebPage = ({
  shouldLoadUrl,
  ...webViewProps
}: WebViewProps): ReactElement => {
  const {WebView} = useNativeViews();
  const {colors} = useTheme();
  const styles = useStyles();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  if (status === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState
          title="Couldn't load X"
          message="Check your connection and try again."
          onRetry={() => setStatus('loading')}
        />
      </ScrollView>
    );
  }

  const checkUrl = (url: string): boolean => {
    const isAllowed = shouldLoadUrl(url);
    if (!isAllowed) {
      showToast({message: "Only X's own pages open here."});
    }
    return isAllowed;
  };

  return (
    <View style={styles.page}>
      <WebView
        {...webViewProps}
        style={styles.page}
        shouldLoadUrl={checkUrl}
        onLoadEnd={() =>
          setStatus(current => (current === 'loading' ? 'loaded' : current))
        }
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading X"
          size="large"
          color={colors.accent}
          style={styles.indicator}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  page: {flex: 1},
  error: {flexGrow: 1},
  indicator: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
}));
