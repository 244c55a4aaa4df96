import type {ReactElement} from 'react';
import {Screen} from '../../Common/Screen';

export const ImportPreviewScreen = (): ReactElement => (
  <Screen title="ImportPreview">{null}</Screen>
);
