import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const StorageScreen = (): ReactElement => (
  <Screen title="Storage">{null}</Screen>
);
