import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const BookmarkCaptureScreen = (): ReactElement => (
  <Screen title="BookmarkCapture">{null}</Screen>
);
