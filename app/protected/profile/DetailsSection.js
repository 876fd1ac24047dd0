import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionTitle } from '../../../components/ui/index.js';
import { formatPhoneNumber } from '../../../functions/domain/phoneNumbers.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { HomeLocationSheet } from './HomeLocationSheet.js';
import { IntroductionSheet } from './IntroductionSheet.js';
import { PersonalDetailsSheet } from './PersonalDetailsSheet.js';
import { PhoneSheet } from './PhoneSheet.js';

export function DetailsSection({ account, profile }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <>
      <SectionTitle title={t('profile.sections.details')} />
      <ListCard>
        <ListRow
          icon="user"
          title={t('profile.details.title')}
          detail={account.email}
          onPress={() => openSheet(PersonalDetailsSheet, { account })}
        />
        <ListRow
          icon="briefcase"
          title={t('profile.introduction.title')}
          detail={profile?.bio ?? t('profile.introduction.prompt')}
          detailLineCount={1}
          requiresNetwork
          onPress={() => openSheet(IntroductionSheet, { account })}
        />
        <ListRow
          icon="phone"
          title={t('profile.phone.label')}
          detail={account.phone ? formatPhoneNumber(account.phone) : t('profile.phone.prompt')}
          requiresNetwork
          onPress={() => openSheet(PhoneSheet, { account })}
        />
        <ListRow
          icon="map-pin"
          title={t('profile.home.label')}
          detail={account.homePlace}
          requiresNetwork
          onPress={() => openSheet(HomeLocationSheet, { account })}
        />
      </ListCard>
    </>
  );
}
