import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarLegend } from '../../../components/CalendarLegend.js';
import { MonthCalendar, Sheet } from '../../../components/ui/index.js';
import { getMonth, listDates } from '../../../functions/domain/dates.js';

/** A calendar that marks the days with drafts, and those with vacancies that are not on offer. */
export function GoToDateSheet({ week, backlog, onPick, onClose }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(week.dateFrom));
  const marks = [
    { tone: 'neutral', label: t('rosterEditor.draft'), entries: backlog.drafts },
    { tone: 'warning', label: t('rosterEditor.toOffer'), entries: backlog.vacancies },
  ];

  function pickDate(date) {
    onClose();
    onPick(date);
  }

  return (
    <Sheet title={t('rosterEditor.goToDate')} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selectedDates={listDates(week.dateFrom, week.dateTo)}
        getMarks={(date) => marks.filter((mark) => mark.entries.some((entry) => entry.date === date))}
        onDayPress={pickDate}
        onWeekPress={pickDate}
      />
      <CalendarLegend marks={marks} />
    </Sheet>
  );
}
