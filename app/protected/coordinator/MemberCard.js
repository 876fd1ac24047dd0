import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CopyableValue } from '../../../components/CopyableValue.js';
import { MemberContactButtons } from '../../../components/MemberContactButtons.js';
import { MembershipBadge } from '../../../components/MembershipBadge.js';
import { PersonHeading } from '../../../components/PersonHeading.js';
import { Button, Card, Row, Skeleton, Text } from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { useProfile } from '../../../hooks/account.js';
import { useMembers } from '../../../hooks/members.js';
import { formatRoleAndPlace } from '../../../lib/format/people.js';
import { useUserId } from '../../../providers/SessionProvider.js';

export function MemberCard({ membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, userId, userName, userRole, status, createdAt, decidedAt } = membership;
  const isOwn = useUserId() === userId;
  const { data: profile } = useProfile(userId);
  const phone = useMembers(orgId).data?.find((member) => member.id === userId)?.phone;

  return (
    <Card isLarge>
      <PersonHeading name={userName} detail={formatRoleAndPlace({ role: userRole, placeName: profile?.placeName })} />
      <Row wraps>
        <MembershipBadge membership={membership} />
        {status !== 'left' && (
          <Text variant="detail">{t(`applications.events.${status}`, { date: getToday(decidedAt ?? createdAt) })}</Text>
        )}
      </Row>
      {userRole !== 'staff' &&
        (profile ? (
          <CopyableValue label={t('applications.registerNumber')} value={profile.registerNumber} />
        ) : (
          <Skeleton width={190} height={48} />
        ))}
      <Row>
        <Button
          variant="tinted"
          label={t('applications.viewProfile')}
          onPress={() => navigation.navigate('Colleague', { userId })}
          fills
        />
        {!isOwn && <MemberContactButtons member={{ id: userId, name: userName, phone }} />}
      </Row>
    </Card>
  );
}
