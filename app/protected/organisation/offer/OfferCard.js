import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OfferedShiftCard } from '../../../../components/OfferedShiftCard.js';
import { Button } from '../../../../components/ui/index.js';
import { getDurationMinutes } from '../../../../functions/domain/periods.js';
import { formatDate } from '../../../../lib/format/dates.js';
import { formatDuration } from '../../../../lib/format/numbers.js';
import { joinDetails } from '../../../../lib/format/text.js';

/** An organisation's open shift. Its poster and the coordinators get a link to its responses. */
export function OfferCard({ shift, relation, isCoordinator }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = relation === 'own';
  const showsResponses = shift.responseCount > 0 && (isCoordinator || isOwn);
  const responsesLabel = t('common.responseCount', { count: shift.responseCount });
  const responsesButton = (
    <Button
      variant="link"
      label={responsesLabel}
      accessibilityLabel={[responsesLabel, shift.post, formatDate(shift.date)].join(', ')}
      onPress={() => navigation.navigate('Responses', { shiftId: shift.id })}
    />
  );

  return (
    <OfferedShiftCard
      shift={shift}
      relation={isOwn ? null : relation}
      title={shift.post}
      detail={joinDetails(
        formatDuration(getDurationMinutes(shift)),
        isOwn ? t('organisationOffer.offeredByYou') : t('organisationOffer.offeredBy', { name: shift.posterName }),
      )}
      {...(showsResponses && { action: responsesButton, trailing: null })}
    />
  );
}
