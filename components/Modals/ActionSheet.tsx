import type {ReactElement} from 'react';
import {Row, type RowProps} from '../Common/Row';
import {RowGroup} from '../Common/RowGroup';
import {Sheet} from './Sheet';

export interface SheetAction extends RowProps {
  onPress(): void;
}

interface ActionSheetProps {
  isVisible: boolean;
  /** Also called before an action's `onPress`. */
  onClose(): void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

export const ActionSheet = ({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement => (
  <Sheet {...sheetProps}>
    <RowGroup>
      {actions.map(action => (
        <Row
          key={action.title}
          hasChevron={false}
          {...action}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </RowGroup>
  </Sheet>
);
