import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShiftCard } from '../../../components/ShiftCard.js';
import { Badge, Text } from '../../../components/ui/index.js';
import { getDurationMinutes } from '../../../functions/domain/periods.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { formatDuration } from '../../../lib/format/numbers.js';
import { joinDetails } from '../../../lib/format/text.js';

export function BookingCard({ booking, organisationName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRosterEntry = booking.source === 'roster';

  function openBooking() {
    if (isRosterEntry) {
      navigation.popTo('Home', {
        screen: 'Organisation',
        params: { orgId: booking.orgId, section: 'roster', date: booking.date },
      });
    } else {
      navigation.navigate('ShiftDetail', { shiftId: booking.id });
    }
  }

  const duration = (
    <Text variant="label" color="secondaryText">
      {formatDuration(getDurationMinutes(booking))}
    </Text>
  );
  return (
    <ShiftCard
      shift={booking}
      title={formatDateTitle(booking.date)}
      detail={
        isRosterEntry
          ? joinDetails(organisationName, booking.post)
          : joinDetails(booking.practiceName, booking.placeName)
      }
      badges={isRosterEntry && <Badge icon="briefcase" label={t('agenda.roster')} />}
      trailing={duration}
      onPress={openBooking}
    />
  );
}
