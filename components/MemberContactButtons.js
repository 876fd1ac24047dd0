import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { openPhoneApp } from '../lib/services/externalApps.js';
import { RoundButton, Row, showErrorToast } from './ui/index.js';

/** A chat button, after a call button if `member.phone` is known. */
export function MemberContactButtons({ member: { id, name, phone } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      {Boolean(phone) && (
        <RoundButton
          icon="phone"
          label={t('members.call', { name })}
          onPress={() => openPhoneApp(phone).catch(showErrorToast)}
        />
      )}
      <RoundButton
        icon="message-circle"
        label={t('members.chat', { name })}
        onPress={() => navigation.navigate('Thread', { userId: id })}
      />
    </Row>
  );
}
