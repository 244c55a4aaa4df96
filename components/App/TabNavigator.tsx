import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import type {TabParamList} from '../../types/navigation';
import {TabBar} from '../Common/TabBar';
import {AddScreen} from '../Screens/Add/AddScreen';
import {SettingsScreen} from '../Screens/Settings/SettingsScreen';
import {VaultScreen} from '../Screens/Vault/VaultScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export const TabNavigator = (): ReactElement => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tabs.Screen name="Vault" component={VaultScreen} />
    <Tabs.Screen name="Add" component={AddScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);
