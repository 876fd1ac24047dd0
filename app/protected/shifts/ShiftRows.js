import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Button, ListRow, MenuSheet } from '../../../components/ui/index.js';
import { useProfile } from '../../../hooks/account.js';
import { useShiftRelation } from '../../../hooks/useShiftRelation.js';
import { formatDate, formatDateTitle, formatTimeRange } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useSheets } from '../../../providers/SheetProvider.js';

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

/** `isPrimary` is for an action bar without another button. */
export function ChatButton({ userId, shift, isPrimary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      icon="message-circle"
      label={t('shiftDetail.openChat')}
      onPress={() => navigation.navigate('Thread', { userId, shiftId: shift.id })}
      fills={isPrimary}
    />
  );
}

/** Lists `otherShifts`, the other open dates of the series, and switches the screen to the chosen one. */
export function SeriesRow({ otherShifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const getRelation = useShiftRelation();

  function buildMenuItem(shift) {
    const relation = getRelation(shift);
    return {
      title: formatDateTitle(shift.date),
      detail: joinDetails(formatTimeRange(shift), relation && relation !== 'own' && t(`shiftRelations.${relation}`)),
      trailing: shift.responseCount > 0 && (
        <Badge icon="users" label={t('common.responseCount', { count: shift.responseCount })} />
      ),
      onPress: () => navigation.setParams({ shiftId: shift.id }),
    };
  }

  function openSeriesSheet() {
    const overline = otherShifts[0].practiceName;
    openSheet(MenuSheet, { overline, title: t('shiftDetail.seriesTitle'), items: otherShifts.map(buildMenuItem) });
  }

  return (
    <ListRow
      icon="layers"
      tone="info"
      title={t('shiftDetail.series')}
      detail={t('shiftDetail.seriesRest', {
        count: otherShifts.length,
        date: formatDate(otherShifts.at(-1).date, 'dayMonth'),
      })}
      onPress={openSeriesSheet}
    />
  );
}
