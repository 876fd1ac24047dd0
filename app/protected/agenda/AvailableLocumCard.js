import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShiftDayTiles } from '../../../components/ShiftDayTiles.js';
import {
  Avatar,
  Card,
  Column,
  ErrorAlert,
  InlineAlert,
  ListRow,
  showSuccessToast,
  SubmitButton,
} from '../../../components/ui/index.js';
import { useInviteLocum } from '../../../hooks/availability.js';
import { joinDetails } from '../../../lib/format/text.js';

export function AvailableLocumCard({ locum, shifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invite = useInviteLocum();
  const { id: userId, name, shiftIds } = locum;
  const isAsked = locum.isAsked || invite.isSuccess;
  const isSeries = shifts.length > 1;
  const dayCount = isSeries && t('availableLocums.dayCount', { covered: shiftIds.length, total: shifts.length });

  function askLocum() {
    invite.mutate(
      { userId, shiftIds },
      { onSuccess: () => showSuccessToast(t('availableLocums.askedName', { name })) },
    );
  }

  return (
    <Card gap={null} style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={joinDetails(locum.placeName, dayCount || t(`roles.${locum.role}`))}
        onPress={() => navigation.navigate('Colleague', { userId })}
      />
      <Column gap="md">
        {isSeries && (
          <ShiftDayTiles
            shifts={shifts}
            getState={(shift) => (shiftIds.includes(shift.id) ? 'available' : 'unavailable')}
          />
        )}
        {isAsked ? (
          <InlineAlert tone="info" icon="send" message={t('availableLocums.asked')} />
        ) : (
          <>
            <ErrorAlert error={invite.error} />
            <SubmitButton
              variant={locum.hasWorkedBefore ? 'primary' : 'tinted'}
              icon="send"
              label={t('availableLocums.ask')}
              mutation={invite}
              onPress={askLocum}
            />
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
});
