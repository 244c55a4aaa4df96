import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const TagsScreen = (): ReactElement => (
  <Screen title="Tags">{null}</Screen>
);
