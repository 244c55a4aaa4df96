import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import type {WebViewProps} from '../../types/views';
import {memoizePerVault, type Vault} from './Vault/vault';

export interface HiddenWebView {
  id: string;
  props: WebViewProps;
}

/** `HiddenWebViewHost` renders these out of sight. */
export const getHiddenWebViewStore = memoizePerVault(() =>
  createStore<{webViews: HiddenWebView[]}>(() => ({webViews: []})),
);

/** Lets a service use a web view. Returns the function that closes it. */
export const openHiddenWebView = (
  vault: Vault,
  props: WebViewProps,
): (() => void) => {
  const store = getHiddenWebViewStore(vault);
  const webView = {id: createUuid(), props};
  store.setState(({webViews}) => ({webViews: [...webViews, webView]}));
  return () =>
    store.setState(({webViews}) => ({
      webViews: webViews.filter(other => other !== webView),
    }));
};
