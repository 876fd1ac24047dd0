import { ListCardItem, VirtualList } from './ui/index.js';

/** A `VirtualList` that draws `renderRow(item)` for each of `items` as one long card. */
export function RowList({ items, renderRow, ...listProps }) {
  function renderItem(item, index) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </ListCardItem>
    );
  }
  return <VirtualList items={items} renderItem={renderItem} isJoined {...listProps} />;
}
