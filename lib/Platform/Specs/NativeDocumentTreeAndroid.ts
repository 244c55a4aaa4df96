import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type TreeDocument = {
  uri: string;
  name: string;
  size: number;
};

/** Android's Storage Access Framework, addressed by document URI. See DocumentTreeModule.kt. */
export interface Spec extends TurboModule {
  /** Null when the directory no longer exists or its grant was revoked. */
  getRootDirectory(treeUri: string): Promise<TreeDocument | null>;
  listDocuments(directoryUri: string): Promise<TreeDocument[]>;
  /** Never replaces a document: the provider changes a `name` that is taken. */
  createDocument(
    directoryUri: string,
    name: string,
    isDirectory: boolean,
  ): Promise<TreeDocument>;
  /** Accepts `content:` and `file:` URIs. Resolves with the byte count. */
  copyDocument(sourceUri: string, destinationUri: string): Promise<number>;
  deleteDocument(uri: string): Promise<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('DocumentTreeAndroid');
