import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const VaultExportScreen = (): ReactElement => (
  <Screen title="VaultExport">{null}</Screen>
);
