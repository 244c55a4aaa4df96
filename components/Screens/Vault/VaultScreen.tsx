import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const VaultScreen = (): ReactElement => (
  <Screen title="Vault">{null}</Screen>
);
