import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard } from './ui/index.js';

const ROWS_PER_PAGE = 20;

/** A card with `renderRow(item)` for each of `items`, revealed a page at a time where no `VirtualList` fits. */
export function PagedListCard({ items, renderRow }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);

  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      {rowCount < items.length && (
        <Button variant="link" label={t('lists.showMore')} onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)} />
      )}
    </ListCard>
  );
}
