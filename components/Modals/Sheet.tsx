import type {ReactElement} from 'react';
import {SheetLayout, type SheetLayoutProps} from './SheetLayout';
import {SheetPortal, type SheetPortalProps} from './SheetPortal';

type SheetProps = SheetLayoutProps & Omit<SheetPortalProps, 'children'>;

/** A slide-up sheet. One with a text input composes `SheetPortal` and `SheetLayout` itself, as `NameSheet` does. */
export const Sheet = ({
  isVisible,
  onClose,
  ...layoutProps
}: SheetProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={onClose}>
    <SheetLayout {...layoutProps} />
  </SheetPortal>
);
