import type {ReactElement} from 'react';
import {useImperativeHandle, useRef} from 'react';
import {Platform, View} from 'react-native';
import NativeWebView from 'react-native-webview';
import type {WebViewProps} from '../../../types/views';
import type {NavigationRequest} from './webViewPolicy';
import {
  decideNavigation,
  getSafariUserAgent,
  HTML_BASE_URL,
  normalizePageUrl,
} from './webViewPolicy';

// The library hands a URL outside this list to the operating system, without asking.
const ALL_ORIGINS = ['*'];
// Android keeps its own user agent: another one would contradict the client hints that it sends.
const USER_AGENT =
  Platform.OS === 'ios' ? getSafariUserAgent(Platform.Version) : undefined;

/** iOS reports an error for a script whose last value it cannot serialize. */
const terminateScript = (script: string): string => `${script}\n;true;`;

export const WebView = ({
  ref,
  source,
  pageScript,
  shouldLoadUrl,
  style,
  onMessage,
  onUrlChange,
  onLoadEnd,
  onError,
}: WebViewProps): ReactElement => {
  const webViewRef = useRef<NativeWebView>(null);
  const script = pageScript && terminateScript(pageScript);

  const injectScript = (text: string) =>
    webViewRef.current?.injectJavaScript(terminateScript(text));

  useImperativeHandle(ref, () => ({
    injectScript,
    reload: () => webViewRef.current?.reload(),
  }));

  const checkNavigation = (request: NavigationRequest): boolean => {
    const decision = decideNavigation(request, {source, shouldLoadUrl});
    if (decision === 'fail') {
      onError?.();
    }
    return decision === 'allow';
  };

  return (
    <View style={style}>
      <NativeWebView
        ref={webViewRef}
        source={'html' in source ? {...source, baseUrl: HTML_BASE_URL} : source}
        userAgent={USER_AGENT}
        originWhitelist={ALL_ORIGINS}
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        allowsLinkPreview={false}
        injectedJavaScriptBeforeContentLoaded={script}
        injectedJavaScript={script}
        onShouldStartLoadWithRequest={checkNavigation}
        // Android loads a POST request without asking, and any URL if the answer takes 250 ms.
        onLoadStart={({nativeEvent: {url}}) => {
          if (
            url.startsWith('http') &&
            !checkNavigation({url, isTopFrame: true})
          ) {
            webViewRef.current?.stopLoading();
            onError?.();
          }
        }}
        // Without this handler, Android opens a new window in the browser.
        onOpenWindow={({nativeEvent: {targetUrl}}) => {
          if (targetUrl.startsWith('http') && shouldLoadUrl(targetUrl)) {
            injectScript(`location.assign(${JSON.stringify(targetUrl)})`);
          }
        }}
        onMessage={({nativeEvent: {data, url}}) =>
          onMessage?.(data, normalizePageUrl(url))
        }
        onNavigationStateChange={({url}) => onUrlChange?.(url)}
        onLoad={() => onLoadEnd?.()}
        onError={event => {
          // Suppresses the library's own error view.
          event.preventDefault();
          onError?.();
        }}
        onContentProcessDidTerminate={() => onError?.()}
        onRenderProcessGone={() => onError?.()}
      />
    </View>
  );
};
