import { useState } from 'react';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { QueryView, ScreenSection, SkeletonRows } from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { isValidDate } from '../../../functions/domain/dates.js';
import {
  getWeekRange,
  isVacantEntry,
  listEntriesInRange,
  sortEntries,
} from '../../../functions/domain/rosterPlanning.js';
import { useBusyEntryIds, useEntriesAroundWeek, useRosterBacklog } from '../../../hooks/rosterEditor.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useNow } from '../../../hooks/useNow.js';
import { AssigneeCard } from './AssigneeCard.js';
import { BacklogBar, SelectedEntriesBar } from './EditorBars.js';
import { EditorHeader } from './EditorHeader.js';
import { EntryList } from './EntryList.js';
import { createEntryStateGetter } from './entryStates.js';
import { useEditorMode } from './useEditorMode.js';
import { WeekChips, WeekNavigation } from './WeekControls.js';
import { NoEntriesView, NoVacanciesView } from './WeekEmptyViews.js';

/** Shows the week of the route parameter `date`, by default the current one. */
export function RosterEditorScreen({ navigation, route }) {
  const now = useNow();
  // Where fixed controls would leave too little room for the list, they scroll with it.
  const isCompact = useIsCompactLayout();
  const { orgId } = route.params;
  const date = isValidDate(route.params.date) ? route.params.date : getToday(now);
  const week = getWeekRange(date);
  const [isVacantOnly, setIsVacantOnly] = useState(false);
  const mode = useEditorMode();
  const { member, selectedIds } = mode;

  const query = useEntriesAroundWeek(orgId, week);
  const backlog = useRosterBacklog(orgId, now);
  const entries = mode.applyQueue(query.data ?? []);
  const weekEntries = sortEntries(listEntriesInRange(entries, week));
  const busyQuery = useBusyEntryIds(orgId, member, weekEntries);
  // The member's own entries pass the filter, so that a row stays in place when it is tapped.
  const visibleEntries = weekEntries.filter(
    (entry) => !isVacantOnly || isVacantEntry(entry) || entry.userId === member?.id,
  );
  const getState = createEntryStateGetter({
    entries,
    weekEntries,
    selectedIds,
    member,
    busyEntryIds: busyQuery.data ?? [],
    now,
  });

  const showDate = (nextDate) => navigation.setParams({ date: nextDate });
  const openNewEntries = () => navigation.navigate('NewRosterEntries', { orgId, date });
  const selectAll = () => mode.setSelectedIds(visibleEntries.map((entry) => entry.id));

  const header = (
    <>
      <EditorHeader week={week} mode={mode} onAdd={openNewEntries} onSelectAll={selectAll} />
      {!selectedIds && (
        <WeekNavigation
          orgId={orgId}
          week={week}
          backlog={backlog}
          onDateChange={showDate}
          onStartSelection={() => mode.setSelectedIds([])}
        />
      )}
    </>
  );
  const controls = !selectedIds && weekEntries.length > 0 && (
    <>
      <WeekChips
        orgId={orgId}
        week={week}
        weekEntries={weekEntries}
        isVacantOnly={isVacantOnly}
        onVacantOnlyChange={setIsVacantOnly}
        onCopied={showDate}
      />
      <AssigneeCard
        orgId={orgId}
        week={week}
        entries={entries}
        member={member}
        busyQuery={busyQuery}
        onChange={mode.setMember}
      />
    </>
  );
  const empty =
    weekEntries.length > 0 ? (
      <NoVacanciesView onShowAll={() => setIsVacantOnly(false)} />
    ) : (
      <NoEntriesView orgId={orgId} week={week} onAdd={openNewEntries} onCopied={showDate} />
    );

  return (
    <CoordinatorScreen orgId={orgId} header={header} query={query}>
      {!isCompact && controls && <ScreenSection>{controls}</ScreenSection>}
      <QueryView query={query} skeleton={<SkeletonRows count={8} />}>
        {() => (
          <EntryList
            key={date}
            entries={visibleEntries}
            initialDate={isCompact ? null : date}
            header={isCompact && controls}
            getState={getState}
            onEntryPress={mode.pressEntry}
            onEntryLongPress={mode.selectEntry}
            query={query}
            empty={empty}
          />
        )}
      </QueryView>
      {selectedIds ? (
        <SelectedEntriesBar
          orgId={orgId}
          entries={weekEntries.filter((entry) => selectedIds.includes(entry.id))}
          now={now}
          onDone={mode.leaveMode}
        />
      ) : (
        <BacklogBar orgId={orgId} week={week} backlog={backlog} isSaving={mode.isSaving} />
      )}
    </CoordinatorScreen>
  );
}
