import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const ConnectXScreen = (): ReactElement => (
  <Screen title="ConnectX">{null}</Screen>
);
