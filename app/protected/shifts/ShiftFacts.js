import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, ListCard, ListRow, showErrorToast, Text } from '../../../components/ui/index.js';
import { getDistanceKm } from '../../../functions/domain/geo.js';
import { getHomePlace } from '../../../functions/domain/users.js';
import { useAccount } from '../../../hooks/account.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { formatDistance } from '../../../lib/format/numbers.js';
import { joinDetails } from '../../../lib/format/text.js';
import { openMapsApp } from '../../../lib/services/externalApps.js';

export function ShiftFacts({ shift }) {
  const { t } = useTranslation();
  const account = useAccount();
  const distance = formatDistance(getDistanceKm(getHomePlace(account), shift));
  const routeButton = Boolean(shift.address) && (
    <Button variant="link" label={t('shiftDetail.route')} onPress={() => openMapsApp(shift).catch(showErrorToast)} />
  );

  return (
    <ListCard>
      <ListRow
        icon="map-pin"
        overline={t('places.label')}
        title={joinDetails(shift.placeName, shift.posterId !== account.id && t('shiftDetail.fromHome', { distance }))}
        detail={shift.address}
        action={routeButton}
      />
      {Boolean(shift.post) && <ListRow icon="clipboard" overline={t('shiftDetail.post')} title={shift.post} />}
      <ListRow icon="tag" overline={t('shiftDetail.rate')} title={shift.rateText || t('shiftDetail.noRate')} />
      {Boolean(shift.notes) && (
        <Column gap="xs" style={styles.notes}>
          <Text variant="overline">{t('shiftDetail.notes')}</Text>
          <Text selectable>{shift.notes}</Text>
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  notes: { paddingVertical: SPACE.md },
});
