import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PostContent} from '../../../types/postSource';
import type {WebViewHandle, WebViewProps} from '../../../types/views';
import {isLoginUrl} from '../../Apis/replyDecoder';
import {decodeTimelinePosts} from '../../Apis/timelines';
import {
  BOOKMARK_CAPTURE_SCRIPT,
  BOOKMARKS_URL,
  isXPageUrl,
  parseCaptureMessage,
} from '../../Apis/xWebPages';
import type {Vault} from '../Vault/vault';
import {expireXSession} from './xSession';

interface CaptureState {
  postCount: number;
  /** The script started late even after a reload, so the first bookmarks can be absent. */
  mayHaveMissedPosts: boolean;
}

export interface BookmarkCapture {
  store: StoreApi<CaptureState>;
  /** For the visible web view in which the user scrolls. */
  webViewProps: WebViewProps;
  /** In the order in which the page loaded them, each once. */
  listPosts(): PostContent[];
}

/** Collects the posts from the bookmark replies that the page loads. */
export const createBookmarkCapture = (vault: Vault): BookmarkCapture => {
  const store = createStore<CaptureState>(() => ({
    postCount: 0,
    mayHaveMissedPosts: false,
  }));
  const postsById = new Map<string, PostContent>();
  const webViewRef: {current: WebViewHandle | null} = {current: null};
  let hasReloaded = false;

  const handleMessage = (text: string, pageUrl: string): void => {
    const message = parseCaptureMessage(text, pageUrl);
    if (message?.type === 'reply') {
      decodeTimelinePosts(message.text).forEach(content =>
        postsById.set(content.post.id, content),
      );
      store.setState({postCount: postsById.size});
    } else if (message?.type === 'late' && hasReloaded) {
      store.setState({mayHaveMissedPosts: true});
    } else if (message?.type === 'late') {
      hasReloaded = true;
      webViewRef.current?.reload();
    }
  };

  return {
    store,
    webViewProps: {
      ref: webViewRef,
      source: {uri: BOOKMARKS_URL},
      pageScript: BOOKMARK_CAPTURE_SCRIPT,
      shouldLoadUrl: isXPageUrl,
      onMessage: handleMessage,
      onUrlChange: url => {
        if (isLoginUrl(url)) {
          expireXSession(vault).catch(vault.logError);
        }
      },
    },
    listPosts: () => [...postsById.values()],
  };
};
