import {createEmitter} from '../../lib/Helpers/emitter';
import type {
  AppLifecycle,
  Clipboard,
  Cookie,
  CookieStore,
  KeyValueStorage,
  Links,
  NetworkMonitor,
  NetworkType,
  NotificationPermission,
  Notifications,
  ScreenLock,
} from '../../types/device';

// In-memory stand-ins. Their extra members set the device's state and record what the app did.

export class FakeNetworkMonitor implements NetworkMonitor {
  networkType: NetworkType = 'wifi';
  private emitter = createEmitter<NetworkType>();
  subscribe = this.emitter.subscribe;

  async getNetworkType(): Promise<NetworkType> {
    return this.networkType;
  }

  setNetworkType(networkType: NetworkType): void {
    this.networkType = networkType;
    this.emitter.emit(networkType);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private isForeground = true;
  private emitter = createEmitter<boolean>();
  subscribe = this.emitter.subscribe;

  isInForeground(): boolean {
    return this.isForeground;
  }

  setInForeground(isForeground: boolean): void {
    if (isForeground !== this.isForeground) {
      this.isForeground = isForeground;
      this.emitter.emit(isForeground);
    }
  }
}

export class FakeClipboard implements Clipboard {
  text = '';
  readCount = 0;

  async mayContainUrl(): Promise<boolean> {
    return /\w\.\w|:\/\//.test(this.text);
  }

  async readText(): Promise<string> {
    this.readCount += 1;
    return this.text;
  }
}

export class FakeKeyValueStorage implements KeyValueStorage {
  items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

export class FakeCookieStore implements CookieStore {
  cookiesByHost = new Map<string, Cookie[]>();

  async getCookies(url: string): Promise<Cookie[]> {
    return this.cookiesByHost.get(new URL(url).host) ?? [];
  }

  async setCookies(url: string, cookies: readonly Cookie[]): Promise<void> {
    const keptCookies = (await this.getCookies(url)).filter(({name}) =>
      cookies.every(cookie => cookie.name !== name),
    );
    this.cookiesByHost.set(new URL(url).host, [...keptCookies, ...cookies]);
  }

  async clearAll(): Promise<void> {
    this.cookiesByHost.clear();
  }
}

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  isRequestGranted = true;
  shownNotifications: {title: string; body: string}[] = [];

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.permission = this.isRequestGranted ? 'granted' : 'denied';
    }
    return this.permission === 'granted';
  }

  async showNotification(title: string, body: string): Promise<void> {
    if (this.permission === 'granted') {
      this.shownNotifications.push({title, body});
    }
  }
}

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  openedUrls: string[] = [];
  settingsOpenCount = 0;
  private emitter = createEmitter<string>();
  subscribe = this.emitter.subscribe;
  /** Opens a link in the running app. */
  receiveUrl = this.emitter.emit;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}

export class FakeScreenLock implements ScreenLock {
  isKeptAwake = false;

  setKeepAwake(isKeptAwake: boolean): void {
    this.isKeptAwake = isKeptAwake;
  }
}
