import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const SettingsScreen = (): ReactElement => (
  <Screen title="Settings">{null}</Screen>
);
