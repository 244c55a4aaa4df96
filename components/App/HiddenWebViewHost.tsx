import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {getHiddenWebViewStore} from '../../lib/Services/hiddenWebViews';
import {useNativeViews, useVault} from '../../lib/Stores/vaultContext';

/** The web views have a real size behind the app, because a page that is not laid out is throttled. */
export const HiddenWebViewHost = (): ReactElement => {
  const {WebView} = useNativeViews();
  const webViews = useStore(
    getHiddenWebViewStore(useVault()),
    state => state.webViews,
  );
  return (
    <View aria-hidden style={styles.host}>
      {webViews.map(({id, props}) => (
        <WebView key={id} {...props} style={StyleSheet.absoluteFill} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  host: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
