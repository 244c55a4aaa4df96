import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const ImportScreen = (): ReactElement => (
  <Screen title="Import">{null}</Screen>
);
