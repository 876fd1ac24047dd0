import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CalendarLegend } from '../../../components/CalendarLegend.js';
import {
  Button,
  Column,
  InlineAlert,
  ListCard,
  ListRow,
  MonthCalendar,
  SectionTitle,
  StatPanel,
  VirtualList,
} from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { getMonth, getMonthRange, listDates } from '../../../functions/domain/dates.js';
import { hasEnded, sumDurationMinutes } from '../../../functions/domain/periods.js';
import { useOwnMemberships } from '../../../hooks/ownMemberships.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { formatHourCount } from '../../../lib/format/numbers.js';
import { joinDetails } from '../../../lib/format/text.js';
import { AVAILABILITY_STYLES, formatDayParts, listAgendaMarks } from './agendaMarks.js';
import { BookingCard } from './BookingCard.js';

const UNKNOWN_VALUE = '–';

function AgendaStats({ month, monthBookings, agenda }) {
  const { t } = useTranslation();
  const stats = [
    { label: t('agenda.shifts'), value: monthBookings.length },
    { label: t('agenda.monthHours', { month }), value: formatHourCount(sumDurationMinutes(monthBookings)) },
    {
      label: t('agenda.yearHours', { year: month.slice(0, 4) }),
      value: formatHourCount(sumDurationMinutes(agenda.bookings)),
    },
  ];
  return <StatPanel stats={agenda.hasHistory ? stats : stats.map(({ label }) => ({ label, value: UNKNOWN_VALUE }))} />;
}

/** Puts upcoming work first, and a heading above the ended work that follows it. */
function buildBookingItems(bookings, now) {
  const endedBookings = bookings.filter((booking) => hasEnded(booking, now));
  const upcomingBookings = bookings.filter((booking) => !hasEnded(booking, now));
  return endedBookings.length > 0 && upcomingBookings.length > 0
    ? [...upcomingBookings, { id: 'ended', itemType: 'heading' }, ...endedBookings]
    : bookings;
}

/** The calendar of `month`, above the bookings of that month or of `selectedDate`. */
export function AgendaMonth({ query, month, selectedDate, onMonthChange, onDateChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: memberships = [] } = useOwnMemberships();
  const now = useNow();
  const agenda = query.data;
  const { dateFrom, dateTo } = getMonthRange(month);
  const getMarks = (date) => listAgendaMarks(t, agenda, date);
  const monthBookings = agenda.bookings.filter((booking) => getMonth(booking.date) === month);
  const listedBookings = monthBookings.filter((booking) => !selectedDate || booking.date === selectedDate);
  const availabilityDay = agenda.availabilityDays.find((day) => day.date === selectedDate);

  function renderItem(item) {
    if (item.itemType === 'heading') {
      return <SectionTitle title={t('myShifts.worked')} />;
    }
    const membership = memberships.find(({ orgId }) => orgId === item.orgId);
    return <BookingCard booking={item} organisationName={membership?.orgName} />;
  }

  const header = (
    <>
      <Column gap="xs">
        <MonthCalendar
          month={month}
          onMonthChange={onMonthChange}
          selectedDates={[selectedDate]}
          getMarks={getMarks}
          onDayPress={(date) => onDateChange(date === selectedDate ? null : date)}
        />
        <CalendarLegend marks={listDates(dateFrom, dateTo).flatMap(getMarks)} />
      </Column>
      <AgendaStats month={month} monthBookings={monthBookings} agenda={agenda} />
      <SectionTitle title={selectedDate ? formatDateTitle(selectedDate) : t('agenda.monthTitle', { month })}>
        {selectedDate && <Button variant="link" label={t('agenda.wholeMonth')} onPress={() => onDateChange(null)} />}
      </SectionTitle>
      {availabilityDay && (
        <InlineAlert
          {...AVAILABILITY_STYLES[availabilityDay.status]}
          message={joinDetails(
            t(`availability.statuses.${availabilityDay.status}`),
            formatDayParts(t, availabilityDay.dayParts),
          )}
        />
      )}
    </>
  );
  const searchDate = selectedDate && selectedDate >= getToday(now) ? selectedDate : undefined;
  const empty = (
    <ListCard>
      <ListRow
        icon="search"
        tone="brand"
        title={t('agenda.emptyTitle')}
        detail={searchDate ? t('agenda.browseDay') : t('common.browseOffer')}
        onPress={() => navigation.popTo('Home', { screen: 'Search', params: { date: searchDate } })}
      />
    </ListCard>
  );
  return (
    <VirtualList
      items={buildBookingItems(listedBookings, now)}
      renderItem={renderItem}
      query={query}
      header={header}
      empty={empty}
    />
  );
}
