import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Column, RoundButton, Row, StackHeader, Text, Touchable } from '../../../components/ui/index.js';
import { useProfile } from '../../../hooks/account.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { formatRoleAndPlace } from '../../../lib/format/people.js';

export function ThreadHeader({ userId, name: threadMemberName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useProfile(userId);
  const name = threadMemberName ?? profile?.name;
  if (!name) {
    return <StackHeader title={t('chats.chat')} />;
  }

  return (
    <Row gap="md">
      <RoundButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <Touchable
        aria-label={t('chats.viewProfile', { name })}
        onPress={() => navigation.navigate('Colleague', { userId })}
        style={styles.colleague}
      >
        <Avatar name={name} />
        <Column fills>
          <Text variant="section" numberOfLines={1}>
            {name}
          </Text>
          {profile && (
            <Text variant="detail" numberOfLines={1}>
              {formatRoleAndPlace(profile)}
            </Text>
          )}
        </Column>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  colleague: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
