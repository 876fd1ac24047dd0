import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../components/ui/index.js';
import { useProfile } from '../../../hooks/account.js';
import { joinDetails } from '../../../lib/format/text.js';

export function ColleagueRow({ userId, name, overline }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useProfile(userId);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      overline={overline}
      title={name}
      detail={profile && joinDetails(t(`roles.${profile.role}`), t('shiftDetail.verified'))}
      onPress={() => navigation.navigate('Colleague', { userId })}
    />
  );
}
