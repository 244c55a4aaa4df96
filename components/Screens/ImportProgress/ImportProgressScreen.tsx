import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const ImportProgressScreen = (): ReactElement => (
  <Screen title="ImportProgress">{null}</Screen>
);
