import type {MediaItem} from '../../types/post';

export interface Size {
  width: number;
  height: number;
}

const UNKNOWN_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 5 / 2;
const MAX_PAIRED_ASPECT_RATIO = 2;

const hasKnownSize = ({width, height}: Size): boolean =>
  width > 0 && height > 0;

/** Width divided by height, limited so that an item neither fills the screen nor becomes a line. */
export const getFrameAspectRatio = (size: Size): number =>
  hasKnownSize(size)
    ? Math.min(
        Math.max(size.width / size.height, MIN_ASPECT_RATIO),
        MAX_ASPECT_RATIO,
      )
    : UNKNOWN_ASPECT_RATIO;

/** The size of `content` scaled to fit inside `container`; `container` when the size is unknown. */
export const getFittedSize = (content: Size, container: Size): Size => {
  if (!hasKnownSize(content)) {
    return container;
  }
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height,
  );
  return {width: content.width * scale, height: content.height * scale};
};

type LayoutItem = Pick<MediaItem, 'kind' | 'width' | 'height'>;

/** A video needs the full width for its controls. */
const canShareRow = (item: LayoutItem): boolean =>
  item.kind !== 'video' && getFrameAspectRatio(item) <= MAX_PAIRED_ASPECT_RATIO;

/** Rows of one or two items, in the order of `items`. */
export const groupMediaRows = <Item extends LayoutItem>(
  items: readonly Item[],
): Item[][] => {
  const rows: Item[][] = [];
  for (const item of items) {
    const lastRow = rows[rows.length - 1];
    if (lastRow?.length === 1 && canShareRow(lastRow[0]) && canShareRow(item)) {
      lastRow.push(item);
    } else {
      rows.push([item]);
    }
  }
  return rows;
};
