import type {ComponentType, ReactNode, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface VideoViewHandle {
  seek(positionSec: number): void;
}

/** A video surface without controls, scaled to fit inside `style`. */
export interface VideoViewProps {
  ref?: Ref<VideoViewHandle>;
  uri: string;
  isPaused: boolean;
  isMuted: boolean;
  isLooping: boolean;
  style?: StyleProp<ViewStyle>;
  onLoad?(durationSec: number): void;
  onProgress?(positionSec: number): void;
  onBufferingChange?(isBuffering: boolean): void;
  onEnd?(): void;
  onError?(): void;
}

export interface WebViewHandle {
  /** Runs `script` in the current page. */
  injectScript(script: string): void;
  reload(): void;
}

/** A web view on the persistent cookie store. Pages send text with `window.ReactNativeWebView.postMessage`. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: {uri: string} | {html: string};
  /** Runs in the main frame as early as possible and again after the load, so it must be idempotent. */
  pageScript?: string;
  /** Decides each main-frame navigation. A refused URL is not handed to the operating system. */
  shouldLoadUrl(url: string): boolean;
  style?: StyleProp<ViewStyle>;
  /** On Android, `pageUrl` holds the origin only. */
  onMessage?(text: string, pageUrl: string): void;
  onUrlChange?(url: string): void;
  onLoadEnd?(): void;
  /** The page did not load, or its process was terminated. */
  onError?(): void;
}

/** A linear gradient from the top left to the bottom right. */
export interface GradientViewProps {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface NativeViews {
  VideoView: ComponentType<VideoViewProps>;
  WebView: ComponentType<WebViewProps>;
  GradientView: ComponentType<GradientViewProps>;
}
