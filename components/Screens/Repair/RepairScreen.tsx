import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const RepairScreen = (): ReactElement => (
  <Screen title="Repair">{null}</Screen>
);
