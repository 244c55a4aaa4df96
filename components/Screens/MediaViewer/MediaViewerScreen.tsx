import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const MediaViewerScreen = (): ReactElement => (
  <Screen title="MediaViewer">{null}</Screen>
);
