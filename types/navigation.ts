import type {NavigatorScreenParams} from '@react-navigation/native';
import type {PostQuery} from './postQuery';

export type TabParamList = {
  Vault: undefined;
  Add: {prefilledUrl?: string} | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `query` is the list through which Next and Previous move. */
  PostDetail: {postId: string; query?: PostQuery};
  /** With `query`, swiping continues into the media of the list's other posts. */
  MediaViewer: {
    postId: string;
    mediaId: string;
    query?: PostQuery;
  };
  Collections: undefined;
  CollectionPosts: {collectionId: string};
  MissingMedia: undefined;
  Tags: undefined;
  ConnectX: undefined;
  Import: {text?: string} | undefined;
  BookmarkCapture: undefined;
  ImportPreview: undefined;
  ImportProgress: undefined;
  Backups: undefined;
  Repair: undefined;
  VaultExport: {collectionId?: string} | undefined;
  Storage: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
