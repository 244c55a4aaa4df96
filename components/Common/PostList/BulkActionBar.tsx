import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactElement} from 'react';
import {clearSelection} from '../../../lib/Stores/selectionStore';
import {ActionBar} from '../ActionBar';
import {useBackButton} from '../useBackButton';
import {POST_ACTIONS, type PostAction} from './postActions';
import {usePostListControls} from './postListContext';

const BULK_ACTIONS: readonly PostAction[] = [
  ...POST_ACTIONS,
  {kind: 'more', label: 'More', icon: faEllipsis},
];

/** Mounted in the selection mode. It replaces the tab bar, and Android's back button ends the mode. */
export const BulkActionBar = (): ReactElement => {
  const {selectionStore, openSheet} = usePostListControls();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({tabBarStyle: {display: 'none'}});
    return () => navigation.setOptions({tabBarStyle: undefined});
  }, [navigation]);

  useBackButton(useIsFocused(), () => clearSelection(selectionStore));

  return (
    <ActionBar
      actions={BULK_ACTIONS.map(({kind, label, icon, isDanger}) => ({
        label,
        icon,
        tone: isDanger ? 'danger' : 'default',
        onPress: () =>
          openSheet(kind, [...selectionStore.getState().selectedIds]),
      }))}
    />
  );
};
