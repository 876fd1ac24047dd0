import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InlineQueryState } from '../../../components/InlineQueryState.js';
import { MatchContactRow } from '../../../components/MatchContactRow.js';
import { ShiftStatusBadge } from '../../../components/ShiftBadges.js';
import { ShiftCard } from '../../../components/ShiftCard.js';
import {
  Avatar,
  Badge,
  Card,
  Column,
  ListCard,
  ListRow,
  Row,
  SectionTitle,
  StatPanel,
  Text,
} from '../../../components/ui/index.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { useWorkedShiftCount } from '../../../hooks/matching.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useUserId } from '../../../providers/SessionProvider.js';

function ProfileHeadline({ profile }) {
  const { t } = useTranslation();
  return (
    <Card isLarge>
      <Row gap="lg">
        <Avatar name={profile.name} isLarge />
        <Column gap="xs" align="flex-start" fills>
          <Text variant="figure">{profile.name}</Text>
          <Badge tone="info" label={t(`roles.${profile.role}`)} />
        </Column>
      </Row>
      {Boolean(profile.bio) && <Text selectable>{profile.bio}</Text>}
    </Card>
  );
}

function formatCount(count) {
  return count === undefined ? '–' : `${count}×`;
}

function WorkStats({ userId, colleagueId }) {
  const { t } = useTranslation();
  const workedForUserCount = useWorkedShiftCount({ posterId: userId, locumId: colleagueId });
  const workedByUserCount = useWorkedShiftCount({ posterId: colleagueId, locumId: userId });
  const stats = [
    { label: t('colleague.workedForYou'), value: formatCount(workedForUserCount) },
    { label: t('colleague.youWorked'), value: formatCount(workedByUserCount) },
  ];
  return <StatPanel stats={stats} />;
}

function SharedShifts({ shifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <>
      <SectionTitle title={t('colleague.sharedShifts')} />
      {shifts.map((shift) => (
        <ShiftCard
          key={shift.id}
          shift={shift}
          title={formatDateTitle(shift.date)}
          detail={joinDetails(shift.practiceName, shift.placeName)}
          badges={<ShiftStatusBadge status={getEffectiveStatus(shift, now)} />}
          onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
        />
      ))}
    </>
  );
}

export function ColleagueProfile({ profile, sharedShiftsQuery }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const sharedShifts = sharedShiftsQuery.data;

  return (
    <>
      <ProfileHeadline profile={profile} />
      {profile.id !== userId && profile.role !== 'staff' && <WorkStats userId={userId} colleagueId={profile.id} />}
      <ListCard>
        {Boolean(profile.registerNumber) && (
          <ListRow
            icon="shield"
            tone="success"
            overline={t('colleague.registerNumber')}
            title={joinDetails(profile.registerNumber, t('shiftDetail.verified'))}
          />
        )}
        {Boolean(profile.practiceName) && (
          <ListRow icon="home" overline={t('colleague.practice')} title={profile.practiceName} />
        )}
        <ListRow icon="map-pin" overline={t('places.label')} title={profile.placeName} />
        {sharedShifts?.length > 0 && <MatchContactRow shift={sharedShifts[0]} />}
        {sharedShifts?.length === 0 && (
          <ListRow icon="phone" overline={t('contact.phone')} title={t('contact.afterMatch')} />
        )}
      </ListCard>
      {sharedShifts?.length > 0 && <SharedShifts shifts={sharedShifts} />}
      {!sharedShifts && <InlineQueryState query={sharedShiftsQuery} rowCount={1} />}
    </>
  );
}
