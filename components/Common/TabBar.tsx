import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faCirclePlus} from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import type {TabParamList} from '../../types/navigation';
import {ActionBar, type BarAction} from './ActionBar';
import type {IconDefinition} from './Icon';

const TAB_ICONS: Record<keyof TabParamList, IconDefinition> = {
  Vault: faBoxArchive,
  Add: faCirclePlus,
  Settings: faGear,
};

/** A screen hides it with the option `tabBarStyle: {display: 'none'}`. */
export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null => {
  const styles = useStyles();
  const {tabBarStyle} = descriptors[state.routes[state.index].key].options;
  const style = StyleSheet.flatten(tabBarStyle);
  if (style && 'display' in style && style.display === 'none') {
    return null;
  }

  const actions = state.routes.map((route, index): BarAction => {
    const isSelected = index === state.index;
    return {
      role: 'tab',
      'aria-selected': isSelected,
      label: route.name,
      icon: TAB_ICONS[route.name as keyof TabParamList],
      tone: isSelected ? 'accent' : 'muted',
      onPress: () => {
        // `useScrollToTop` listens for this event.
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!isSelected && !event.defaultPrevented) {
          navigation.navigate(route.name);
        }
      },
    };
  });
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <ActionBar role="tablist" actions={actions} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
