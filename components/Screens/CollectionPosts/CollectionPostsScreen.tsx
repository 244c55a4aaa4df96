import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const CollectionPostsScreen = (): ReactElement => (
  <Screen title="CollectionPosts">{null}</Screen>
);
