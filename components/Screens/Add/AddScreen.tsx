import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const AddScreen = (): ReactElement => (
  <Screen title="Add">{null}</Screen>
);
