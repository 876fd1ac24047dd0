import { useTranslation } from 'react-i18next';

import { InlineQueryState } from './InlineQueryState.js';
import { Avatar, InlineAlert, ListCard, ListRow, SearchField, Sheet, Text } from './ui/index.js';

// A sheet's content is not virtualised. The search field reaches everyone else.
const MAX_OPTION_COUNT = 50;

/** Picks one of the `{ id, name }` records in `query.data`. `searchProps` go to the search field. */
export function PersonPickerSheet({ title, searchProps, query, getDetail, onPick, onClose }) {
  const { t } = useTranslation();
  const people = query.data;

  function pickPerson(person) {
    onClose();
    onPick(person);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField {...searchProps} />
      {!people && <InlineQueryState query={query} />}
      {people?.length === 0 && <InlineAlert icon="search" message={t('members.noMatchesTitle')} />}
      <ListCard>
        {people?.slice(0, MAX_OPTION_COUNT).map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar name={person.name} />}
            title={person.name}
            detail={getDetail(person)}
            onPress={() => pickPerson(person)}
          />
        ))}
      </ListCard>
      {(people?.length > MAX_OPTION_COUNT || query.hasNextPage) && (
        <Text variant="detail" align="center">
          {t('members.moreOptions')}
        </Text>
      )}
    </Sheet>
  );
}
