import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ListCardItem, SectionTitle, VirtualList } from '../../../components/ui/index.js';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { findPublicHoliday } from '../../../functions/domain/holidays.js';
import { isDraftEntry } from '../../../functions/domain/rosterPlanning.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { EntryRow } from './EntryRow.js';

function buildDayItems(date, entries) {
  const isDraftDay = entries.every(isDraftEntry);
  const entryItems = entries.map((entry, index) => ({
    id: entry.id,
    itemType: 'entry',
    entry,
    showsDraft: !isDraftDay && isDraftEntry(entry),
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ id: date, itemType: 'heading', date, isDraftDay }, ...entryItems];
}

function DayHeading({ date, isDraftDay }) {
  const { t } = useTranslation();
  const holiday = findPublicHoliday(date);
  return (
    <View style={styles.spaced}>
      <SectionTitle title={joinDetails(formatDateTitle(date), holiday && t(`holidays.${holiday}`))}>
        {isDraftDay && <Badge label={t('rosterEditor.draft')} />}
      </SectionTitle>
    </View>
  );
}

/** The sorted `entries` as one card per day. The list opens at `initialDate`. */
export function EntryList({ entries, initialDate, getState, onEntryPress, onEntryLongPress, ...listProps }) {
  const items = [...groupByKey(entries, (entry) => entry.date)].flatMap(([date, dayEntries]) =>
    buildDayItems(date, dayEntries),
  );
  const initialIndex = items.findIndex((item) => item.date === initialDate);

  function renderItem({ itemType, date, isDraftDay, entry, showsDraft, isFirst, isLast }) {
    if (itemType === 'heading') {
      return <DayHeading date={date} isDraftDay={isDraftDay} />;
    }
    return (
      <View style={isLast && styles.spaced}>
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          <EntryRow
            entry={entry}
            showsDraft={showsDraft}
            {...getState(entry)}
            onPress={onEntryPress}
            onLongPress={onEntryLongPress}
          />
        </ListCardItem>
      </View>
    );
  }

  return (
    <VirtualList
      items={items}
      renderItem={renderItem}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      isJoined
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACE.md },
});
