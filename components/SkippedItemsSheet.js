import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { groupByKey } from '../functions/domain/arrays.js';
import { formatReason } from '../lib/format/errors.js';
import { PagedListCard } from './PagedListCard.js';
import { Button, InlineAlert, ListRow, Sheet } from './ui/index.js';

/**
 * Names what a bulk action skipped, by reason. Each of `items` is `{ id, reason, rowProps }`, with the props of
 * its `ListRow`. `successMessage` says what the action did do, if anything.
 */
export function SkippedItemsSheet({ title, successMessage, items, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet title={title} actions={<Button label={t('common.done')} onPress={onClose} fills />} onClose={onClose}>
      {Boolean(successMessage) && <InlineAlert tone="success" message={successMessage} />}
      {[...groupByKey(items, (item) => item.reason)].map(([reason, reasonItems]) => (
        <Fragment key={reason}>
          <InlineAlert tone="warning" message={formatReason(reason)} />
          <PagedListCard items={reasonItems} renderRow={({ id, rowProps }) => <ListRow key={id} {...rowProps} />} />
        </Fragment>
      ))}
    </Sheet>
  );
}
