import {
  getActionFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type {LinkTarget} from '../../lib/Services/appLinks';
import type {RootStackParamList} from '../../types/navigation';

// The container's `linking` prop maps a URL to one fixed screen. An app link has two, depending on
// whether the post is saved, so the configuration is applied after that lookup.
const LINKING_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  screens: {PostDetail: 'post/:postId', Tabs: {screens: {Add: 'add'}}},
};

const buildPath = (target: LinkTarget): string =>
  'postId' in target
    ? `post/${target.postId}`
    : `add?prefilledUrl=${encodeURIComponent(target.unsavedUrl)}`;

/** Returns to the Vault first, so that Back leads there. */
export const openLinkTarget = (
  navigation: NavigationContainerRef<RootStackParamList>,
  target: LinkTarget,
): void => {
  const state = getStateFromPath(buildPath(target), LINKING_CONFIG);
  const action = state && getActionFromState(state, LINKING_CONFIG);
  if (action) {
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Vault'}));
    navigation.dispatch(action);
  }
};
