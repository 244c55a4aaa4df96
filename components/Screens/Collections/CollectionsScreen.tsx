import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const CollectionsScreen = (): ReactElement => (
  <Screen title="Collections">{null}</Screen>
);
