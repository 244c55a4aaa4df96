export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can set it to any value. */
  now(): number;
  /** Returns the function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Resolves when the key is absent. */
  removeItem(key: string): Promise<void>;
}

/** `wifi` stands for every connection that is not cellular. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface NetworkMonitor {
  getNetworkType(): Promise<NetworkType>;
  subscribe(listener: (networkType: NetworkType) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** An iOS system prompt leaves it true. On Android a permission dialog or a picker makes it false. */
  isInForeground(): boolean;
  /** Calls `listener` on changes only. */
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Cookie {
  name: string;
  value: string;
}

/** The web view's cookie store. */
export interface CookieStore {
  getCookies(url: string): Promise<Cookie[]>;
  /** Stores secure, persistent cookies for the host of `url` and its subdomains. */
  setCookies(url: string, cookies: readonly Cookie[]): Promise<void>;
  /** Clears every cookie store of the app. */
  clearAll(): Promise<void>;
}

export interface Clipboard {
  /** Shows no paste prompt. True on a platform that cannot tell without reading. */
  mayContainUrl(): Promise<boolean>;
  /** Can show the iOS paste prompt. Empty when the clipboard holds no text. */
  readText(): Promise<string>;
}

export interface PhotoLibrary {
  /** Asks for add-only access, unless the user has answered before. */
  requestAddPermission(): Promise<boolean>;
  /** The extension of `path` determines the file type. */
  addFile(path: string, type: 'photo' | 'video'): Promise<void>;
}

export interface Sharing {
  /** Opens the system share sheet. Resolves when the user cancels too. */
  shareText(text: string): Promise<void>;
  /**
   * Opens the system share sheet for files in the cache directory; false when the user cancels on iOS.
   * The receiving app can read the files after this resolves, so they must stay.
   */
  shareFiles(paths: readonly string[]): Promise<boolean>;
  /** Saves files from the cache directory, under their names, where the user picks; false on cancel. */
  saveToFiles(paths: readonly string[]): Promise<boolean>;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<boolean>;
  showNotification(title: string, body: string): Promise<void>;
}

export interface Links {
  /** The link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Links that are opened while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface ScreenLock {
  setKeepAwake(isKeptAwake: boolean): void;
}
