import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const BackupsScreen = (): ReactElement => (
  <Screen title="Backups">{null}</Screen>
);
