import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  InlineAlert,
  ListCard,
  ListRow,
  MonthCalendar,
  SectionTitle,
  StatPanel,
  VirtualList,
} from '../../../components/ui/index.js';
import { getMonth } from '../../../functions/domain/dates.js';
import { sumDurationMinutes } from '../../../functions/domain/periods.js';
import { useOwnMemberships } from '../../../hooks/ownMemberships.js';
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

/** The calendar of `month`, above the bookings of that month or of the tapped date. */
export function AgendaMonth({ query, month, onMonthChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: memberships = [] } = useOwnMemberships();
  const [tappedDate, setTappedDate] = useState(null);
  const agenda = query.data;
  const selectedDate = tappedDate?.startsWith(month) ? tappedDate : null;
  const monthBookings = agenda.bookings.filter((booking) => getMonth(booking.date) === month);
  const availabilityDay = agenda.availabilityDays.find((day) => day.date === selectedDate);

  function renderBooking(booking) {
    const membership = memberships.find(({ orgId }) => orgId === booking.orgId);
    return <BookingCard booking={booking} organisationName={membership?.orgName} />;
  }

  const header = (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={onMonthChange}
        selectedDates={[selectedDate]}
        getMarks={(date) => listAgendaMarks(t, agenda, date)}
        onDayPress={(date) => setTappedDate(date === selectedDate ? null : date)}
      />
      <AgendaStats month={month} monthBookings={monthBookings} agenda={agenda} />
      <SectionTitle title={selectedDate ? formatDateTitle(selectedDate) : t('agenda.monthTitle', { month })}>
        {selectedDate && <Button variant="link" label={t('agenda.wholeMonth')} onPress={() => setTappedDate(null)} />}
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
  const empty = (
    <ListCard>
      <ListRow
        icon="search"
        tone="brand"
        title={t('agenda.emptyTitle')}
        detail={t('common.browseOffer')}
        onPress={() => navigation.popTo('Home', { screen: 'Search' })}
      />
    </ListCard>
  );
  return (
    <VirtualList
      items={monthBookings.filter((booking) => !selectedDate || booking.date === selectedDate)}
      renderItem={renderBooking}
      query={query}
      header={header}
      empty={empty}
    />
  );
}
