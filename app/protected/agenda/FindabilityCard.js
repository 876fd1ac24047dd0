import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/account.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { FindabilitySheet } from './FindabilitySheet.js';

/** Says whether posters can find the user, as a warning if the user `hasAvailableDays` that nobody can see. */
export function FindabilityCard({ hasAvailableDays }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { settings, homePlace } = useAccount();
  const findableProps = {
    icon: 'eye',
    tone: 'success',
    title: t('findability.on'),
    detail: t('findability.onDetail', { radiusKm: settings.travelRadiusKm, placeName: homePlace }),
  };
  const hiddenProps = {
    icon: 'eye-off',
    tone: hasAvailableDays ? 'warning' : 'neutral',
    title: t('findability.off'),
    detail: hasAvailableDays ? t('findability.unseenDetail') : t('findability.offDetail'),
  };

  return (
    <ListCard>
      <ListRow {...(settings.isFindable ? findableProps : hiddenProps)} onPress={() => openSheet(FindabilitySheet)} />
    </ListCard>
  );
}
