import { ListCard } from './ListCard.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/** A sheet of actions or options. Each of `items` holds `ListRow` props; choosing one closes the sheet. */
export function MenuSheet({ items, onClose, ...sheetProps }) {
  function chooseItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListCard>
        {items.map((item, index) => (
          <ListRow key={index} {...item} onPress={() => chooseItem(item)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
