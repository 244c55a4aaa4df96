import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const PostDetailScreen = (): ReactElement => (
  <Screen title="PostDetail">{null}</Screen>
);
