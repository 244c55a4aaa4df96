import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** See FileCoordinatorModule.mm. */
export interface Spec extends TurboModule {
  /** Makes the file provider download the item at `path`. Rejects after `timeoutMs`. */
  downloadItem(path: string, timeoutMs: number): Promise<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('FileCoordinatorIOS');
