import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShiftDayTiles } from '../../../components/ShiftDayTiles.js';
import { Avatar, Button, Card, Column, InlineAlert, ListRow } from '../../../components/ui/index.js';
import { joinDetails } from '../../../lib/format/text.js';
import { AskLocumButton } from './AskLocumButton.js';

/** `responses` are the `sent` ones to `shifts`. A locum who responded to all that they can cover is not asked. */
export function AvailableLocumCard({ locum, shifts, responses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, name, shiftIds } = locum;
  const isSeries = shifts.length > 1;
  const summary = isSeries
    ? t('myShifts.seriesPart', { dayCount: shiftIds.length, size: shifts.length })
    : t(`roles.${locum.role}`);
  const hasResponded = shiftIds.every((shiftId) =>
    responses.some((response) => response.userId === userId && response.shiftId === shiftId),
  );

  function openResponses() {
    navigation.navigate(isSeries ? 'SeriesPlan' : 'Responses', { shiftId: shiftIds[0] }, { pop: true });
  }

  return (
    <Card gap={null} style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={joinDetails(locum.placeName, summary)}
        onPress={() => navigation.navigate('Colleague', { userId })}
      />
      <Column gap="md">
        {isSeries && (
          <ShiftDayTiles
            shifts={shifts}
            getState={(shift) => (shiftIds.includes(shift.id) ? 'available' : 'unavailable')}
          />
        )}
        {hasResponded ? (
          <InlineAlert
            tone="success"
            message={t('availableLocums.responded')}
            action={<Button variant="link" label={t('common.view')} onPress={openResponses} />}
          />
        ) : (
          // The key keeps a recycled row from showing the previous locum's request.
          <AskLocumButton key={userId} locum={locum} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
});
