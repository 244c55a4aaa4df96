import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const MissingMediaScreen = (): ReactElement => (
  <Screen title="MissingMedia">{null}</Screen>
);
