import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const AboutScreen = (): ReactElement => (
  <Screen title="About">{null}</Screen>
);
