import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WebViewProps} from '../../../types/views';
import {
  mapFromStandInUrl,
  mapToStandInUrl,
} from '../../standInServer/standInUrl';
import {DOCUMENT_START_SCRIPT} from './serviceWorker';

interface NavigateEvent extends Event {
  destination: {url: string};
}

/** `navigation` is Chromium's Navigation API, which TypeScript's libraries do not declare yet. */
type PageWindow = typeof window & {
  navigation: EventTarget;
  ReactNativeWebView?: {postMessage(text: string): void};
};

/** The address that the page would have on a phone. */
const getOriginalUrl = (url: string): string =>
  url === 'about:srcdoc' ? 'about:blank' : (mapFromStandInUrl(url) ?? url);

const getPage = (frame: HTMLIFrameElement | null): PageWindow | null =>
  // Chromium's error page has another origin, so its `contentDocument` is null.
  (frame?.contentDocument?.defaultView as PageWindow | undefined) ?? null;

/** A script element, unlike `eval`, runs under a Content-Security-Policy that allows inline scripts. */
const runScript = (page: PageWindow | null, script?: string): void => {
  if (page && script) {
    const element = page.document.createElement('script');
    element.textContent = script;
    page.document.documentElement.append(element);
    element.remove();
  }
};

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
  const frameRef = useRef<HTMLIFrameElement>(null);
  const frameSource =
    'uri' in source
      ? {src: mapToStandInUrl(source.uri, location.origin)}
      : {srcDoc: DOCUMENT_START_SCRIPT + source.html};

  const handleMessage = useEffectEvent((text: string, url: string) =>
    onMessage?.(text, getOriginalUrl(url)),
  );

  const handleUrlChange = useEffectEvent((page: PageWindow) =>
    onUrlChange?.(getOriginalUrl(page.location.href)),
  );

  const handleNavigate = useEffectEvent((event: Event, page: PageWindow) => {
    const {url} = (event as NavigateEvent).destination;
    if (!shouldLoadUrl(getOriginalUrl(url))) {
      event.preventDefault();
    } else if (url.startsWith('https:')) {
      event.preventDefault();
      page.location.assign(mapToStandInUrl(url, location.origin));
    }
  });

  const handleDocumentStart = useEffectEvent(() => {
    const page = getPage(frameRef.current);
    if (page) {
      page.ReactNativeWebView = {
        postMessage: text => {
          const {href} = page.location;
          setTimeout(() => handleMessage(text, href));
        },
      };
      page.navigation.addEventListener('navigate', event =>
        handleNavigate(event, page),
      );
      page.navigation.addEventListener('currententrychange', () =>
        handleUrlChange(page),
      );
      runScript(page, pageScript);
      handleUrlChange(page);
    }
  });

  useLayoutEffect(() => {
    const frame = frameRef.current;
    const listener = () => handleDocumentStart();
    frame?.addEventListener('documentstart', listener);
    return () => frame?.removeEventListener('documentstart', listener);
  }, []);

  useImperativeHandle(ref, () => ({
    injectScript: script => runScript(getPage(frameRef.current), script),
    reload: () => {
      const page = getPage(frameRef.current);
      if (page) {
        page.location.reload();
      } else if (frameSource.src) {
        frameRef.current?.setAttribute('src', frameSource.src);
      }
    },
  }));

  const handleLoad = () => {
    const page = getPage(frameRef.current);
    if (page) {
      runScript(page, pageScript);
    } else {
      onError?.();
    }
    onLoadEnd?.();
  };

  return (
    <View style={[styles.container, style]}>
      <iframe
        ref={frameRef}
        title="Web view"
        style={frameStyle}
        onLoad={handleLoad}
        {...frameSource}
      />
    </View>
  );
};

const styles = StyleSheet.create({container: {flex: 1}});

const frameStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  background: 'white',
};
