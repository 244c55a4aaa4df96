import type {NetworkType} from '../../../types/device';
import {FakeNetworkMonitor} from '../../standIns/deviceStandIns';
import {mapToStandInUrl} from '../../standInServer/standInUrl';
import {OFFLINE_CACHE_NAME} from './serviceWorker';

/** The network type is the selected one while the browser is online, and `none` otherwise. */
export class StandInNetwork {
  readonly monitor = new FakeNetworkMonitor();
  selectedType: NetworkType = 'wifi';
  /** Aborts the running downloads when the connection is lost. */
  private connection = new AbortController();

  constructor() {
    window.addEventListener('online', () => this.applyNetworkType());
    window.addEventListener('offline', () => this.applyNetworkType());
  }

  selectType(networkType: NetworkType): Promise<void> {
    this.selectedType = networkType;
    return this.applyNetworkType();
  }

  fetchUrl = (url: string, signal: AbortSignal): Promise<Response> =>
    fetch(mapToStandInUrl(url, location.origin), {
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      signal: AbortSignal.any([signal, this.connection.signal]),
    });

  private async applyNetworkType(): Promise<void> {
    await (this.selectedType === 'none'
      ? caches.open(OFFLINE_CACHE_NAME)
      : caches.delete(OFFLINE_CACHE_NAME));
    const networkType = navigator.onLine ? this.selectedType : 'none';
    if (networkType !== this.monitor.networkType) {
      this.monitor.setNetworkType(networkType);
    }
    if (networkType === 'none') {
      this.connection.abort();
      this.connection = new AbortController();
    }
  }
}
