import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../lib/design/dimensions.js';
import { formatDistance } from '../lib/format/numbers.js';
import { joinDetails } from '../lib/format/text.js';
import { ShiftCard, ShiftTypeStripe } from './ShiftCard.js';
import { TimeRangeText } from './TimeRangeText.js';
import { Badge, Card, Column, Text } from './ui/index.js';

const RELATION_STYLES = {
  own: { tone: 'neutral', icon: 'user' },
  responded: { tone: 'info', icon: 'send' },
  busy: { tone: 'warning', icon: 'slash' },
  conflict: { tone: 'warning', icon: 'alert-triangle' },
};

/** An open shift in a list of offers. `relation` comes from `useShiftRelation`. */
export const OfferedShiftCard = memo(function OfferedShiftCard({ shift, distanceKm, relation, ...cardProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seriesBadge = shift.seriesSize > 1 && (
    <Badge icon="layers" label={t('common.seriesSize', { size: shift.seriesSize })} />
  );
  const rateText = Boolean(shift.rateText) && (
    <Text variant="label" color="secondaryText">
      {shift.rateText}
    </Text>
  );

  return (
    <ShiftCard
      shift={shift}
      title={shift.practiceName}
      detail={joinDetails(shift.placeName, formatDistance(distanceKm), shift.post)}
      badges={relation ? <Badge label={t(`shiftRelations.${relation}`)} {...RELATION_STYLES[relation]} /> : seriesBadge}
      trailing={rateText}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      {...cardProps}
    />
  );
});

/** The compact form, for a later date of a series that is already listed. */
export const OfferedShiftLine = memo(function OfferedShiftLine({ shift, relation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.line} onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}>
      <ShiftTypeStripe type={shift.type} />
      <Column fills>
        <Text variant="strong" numberOfLines={1}>
          {shift.practiceName}
        </Text>
      </Column>
      {relation ? (
        <Badge label={t(`shiftRelations.${relation}`)} {...RELATION_STYLES[relation]} />
      ) : (
        <TimeRangeText period={shift} variant="strong" />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md, paddingVertical: 10 },
});
