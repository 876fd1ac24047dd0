import { useTranslation } from 'react-i18next';

import { InlineQueryState } from './InlineQueryState.js';
import { PagedListCard } from './PagedListCard.js';
import { Avatar, InlineAlert, ListRow, SearchField, Sheet, Text } from './ui/index.js';

/** Picks one of the `{ id, name }` records in `query.data`. `searchProps` go to the search field. */
export function PersonPickerSheet({ title, searchProps, query, getDetail, onPick, onClose }) {
  const { t } = useTranslation();
  const people = query.data;

  function pickPerson(person) {
    onClose();
    onPick(person);
  }

  function renderRow(person) {
    return (
      <ListRow
        key={person.id}
        leading={<Avatar name={person.name} />}
        title={person.name}
        detail={getDetail(person)}
        onPress={() => pickPerson(person)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField {...searchProps} />
      {!people && <InlineQueryState query={query} />}
      {people?.length === 0 && <InlineAlert icon="search" message={t('members.noMatchesTitle')} />}
      {people && <PagedListCard items={people} renderRow={renderRow} />}
      {query.hasNextPage && (
        <Text variant="detail" align="center">
          {t('members.moreOptions')}
        </Text>
      )}
    </Sheet>
  );
}
