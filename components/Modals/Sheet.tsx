import type {ReactElement} from 'react';
import {SheetLayout, type SheetLayoutProps} from './SheetLayout';
import {SheetPortal, type SheetPortalProps} from './SheetPortal';

type SheetProps<Item> = SheetLayoutProps<Item> &
  Omit<SheetPortalProps, 'children'>;

/** A slide-up sheet. One with a text input composes `SheetPortal` and `SheetLayout` itself, as `NameSheet` does. */
export const Sheet = <Item,>({
  isVisible,
  onClose,
  ...layoutProps
}: SheetProps<Item>): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={onClose}>
    <SheetLayout {...layoutProps} />
  </SheetPortal>
);
