import type {ReactElement} from 'react';
import {FlatList, type ScrollViewProps} from 'react-native';
import {RowGroupCell} from '../Common/RowGroupCell';

/** Fills the tallest sheet, so the sheet does not grow while it slides in. */
const INITIAL_ROW_COUNT = 20;
const RENDERED_VIEWPORT_COUNT = 5;

export interface SheetRows<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
}

/** A virtualized `RowGroup`. `FlatList` takes the height of a few rows, whereas `FlashList` needs a fixed height. */
export const SheetRowList = <Item,>({
  items,
  getKey,
  renderRow,
  ...scrollProps
}: SheetRows<Item> & ScrollViewProps): ReactElement => (
  <FlatList
    {...scrollProps}
    data={items}
    keyExtractor={getKey}
    initialNumToRender={INITIAL_ROW_COUNT}
    windowSize={RENDERED_VIEWPORT_COUNT}
    renderItem={({item, index}) => (
      <RowGroupCell index={index} rowCount={items.length}>
        {renderRow(item)}
      </RowGroupCell>
    )}
  />
);
