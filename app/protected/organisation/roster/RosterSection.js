import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarLegend } from '../../../../components/CalendarLegend.js';
import { InlineQueryState } from '../../../../components/InlineQueryState.js';
import {
  InlineAlert,
  MonthCalendar,
  ScrollContent,
  SectionTitle,
  SegmentedControl,
  StatPanel,
} from '../../../../components/ui/index.js';
import { getToday } from '../../../../functions/domain/amsterdamTime.js';
import { getMonth, isValidDate } from '../../../../functions/domain/dates.js';
import { listEntriesInMonth, sortEntries } from '../../../../functions/domain/rosterPlanning.js';
import { useOwnRosterYear, useRosterMonth } from '../../../../hooks/roster.js';
import { useNow } from '../../../../hooks/useNow.js';
import { formatDateTitle } from '../../../../lib/format/dates.js';
import { OwnEntryCards, OwnEntryRows, TeamEntryRows } from './EntryLists.js';
import { getDefaultDate, getMonthStats, getOwnMarks, getTeamLegend, getTeamMarks } from './monthSummaries.js';
import { useEntryAction } from './useEntryAction.js';

const SCOPES = ['own', 'all'];

function RosterMonth({ organisation, membership, initialDate }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = getToday(now);
  const canWork = membership.userRole !== 'staff';
  const [scope, setScope] = useState(canWork ? 'own' : 'all');
  const [{ month, date }, setPosition] = useState({ month: getMonth(initialDate ?? today), date: initialDate });
  const getAction = useEntryAction({ organisation, membership, now });

  const isOwnScope = scope === 'own';
  const ownQuery = useOwnRosterYear(organisation.id, month.slice(0, 4));
  const teamQuery = useRosterMonth(organisation.id, month, { enabled: !isOwnScope });
  const query = isOwnScope ? ownQuery : teamQuery;
  const entries = sortEntries(listEntriesInMonth(query.data ?? [], month));
  const selectedDate = date ?? getDefaultDate({ month, entries, today });
  const dayEntries = entries.filter((entry) => entry.date === selectedDate);
  const otherEntries = entries.filter((entry) => entry.date !== selectedDate);
  const DayEntries = isOwnScope ? OwnEntryCards : TeamEntryRows;

  function selectDate(nextDate) {
    setPosition({ month, date: nextDate });
  }

  function getMarks(markedDate) {
    const markedEntries = entries.filter((entry) => entry.date === markedDate);
    return isOwnScope
      ? getOwnMarks(t, markedEntries)
      : getTeamMarks(t, markedEntries, { userId: membership.userId, now });
  }

  return (
    <ScrollContent query={query}>
      {canWork && (
        <SegmentedControl
          options={SCOPES.map((value) => ({ value, label: t(`roster.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      <MonthCalendar
        month={month}
        onMonthChange={(nextMonth) => setPosition({ month: nextMonth, date: null })}
        selectedDates={query.data || date ? [selectedDate] : []}
        getMarks={getMarks}
        onDayPress={selectDate}
      />
      {!isOwnScope && <CalendarLegend marks={Object.values(getTeamLegend(t))} />}
      {(!query.data || query.error) && <InlineQueryState query={query} />}
      {query.data && (
        <>
          <SectionTitle title={formatDateTitle(selectedDate)} />
          {dayEntries.length > 0 ? (
            <DayEntries entries={dayEntries} placeName={organisation.place} now={now} getAction={getAction} />
          ) : (
            <InlineAlert icon="calendar" message={t(`roster.emptyDay.${scope}`)} />
          )}
          <StatPanel stats={getMonthStats(t, { scope, month, entries: query.data })} />
        </>
      )}
      {isOwnScope && otherEntries.length > 0 && (
        <>
          <SectionTitle title={t('roster.otherOwnEntries', { month })} />
          <OwnEntryRows entries={otherEntries} now={now} onSelectDate={selectDate} />
        </>
      )}
    </ScrollContent>
  );
}

/** The route parameter `date` selects a day. */
export function RosterSection(props) {
  const date = useRoute().params?.date;
  return <RosterMonth key={date} initialDate={isValidDate(date) ? date : null} {...props} />;
}
