import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {RootStackParamList} from '../../types/navigation';
import {AboutScreen} from '../Screens/About/AboutScreen';
import {BackupsScreen} from '../Screens/Backups/BackupsScreen';
import {BookmarkCaptureScreen} from '../Screens/BookmarkCapture/BookmarkCaptureScreen';
import {CollectionPostsScreen} from '../Screens/CollectionPosts/CollectionPostsScreen';
import {CollectionsScreen} from '../Screens/Collections/CollectionsScreen';
import {ConnectXScreen} from '../Screens/ConnectX/ConnectXScreen';
import {ImportScreen} from '../Screens/Import/ImportScreen';
import {ImportPreviewScreen} from '../Screens/ImportPreview/ImportPreviewScreen';
import {ImportProgressScreen} from '../Screens/ImportProgress/ImportProgressScreen';
import {MediaViewerScreen} from '../Screens/MediaViewer/MediaViewerScreen';
import {MissingMediaScreen} from '../Screens/MissingMedia/MissingMediaScreen';
import {PostDetailScreen} from '../Screens/PostDetail/PostDetailScreen';
import {RepairScreen} from '../Screens/Repair/RepairScreen';
import {StorageScreen} from '../Screens/Storage/StorageScreen';
import {TagsScreen} from '../Screens/Tags/TagsScreen';
import {VaultExportScreen} from '../Screens/VaultExport/VaultExportScreen';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route uses a native modal presentation: on iOS it would cover the sheets and toasts. */
export const RootNavigator = (): ReactElement => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen
      name="MediaViewer"
      component={MediaViewerScreen}
      options={{animation: 'fade', gestureEnabled: false}}
    />
    <Stack.Screen name="Collections" component={CollectionsScreen} />
    <Stack.Screen name="CollectionPosts" component={CollectionPostsScreen} />
    <Stack.Screen name="MissingMedia" component={MissingMediaScreen} />
    <Stack.Screen name="Tags" component={TagsScreen} />
    <Stack.Screen name="ConnectX" component={ConnectXScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="BookmarkCapture" component={BookmarkCaptureScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
    <Stack.Screen name="ImportProgress" component={ImportProgressScreen} />
    <Stack.Screen name="Backups" component={BackupsScreen} />
    <Stack.Screen name="Repair" component={RepairScreen} />
    <Stack.Screen name="VaultExport" component={VaultExportScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Navigator>
);
