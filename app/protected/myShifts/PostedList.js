import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShiftCard } from '../../../components/ShiftCard.js';
import { Badge, Button, EmptyView, SectionTitle, StatPanel, VirtualList } from '../../../components/ui/index.js';
import { comparePeriods } from '../../../functions/domain/periods.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { useNow } from '../../../hooks/useNow.js';
import { SHIFT_STATUS_TONES } from '../../../lib/design/shiftStyles.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { buildSectionItems } from './buildSectionItems.js';

const SECTIONS = ['open', 'filled', 'cancelled', 'past'];

function ProgressBadge({ shift, status }) {
  const { t } = useTranslation();
  if (shift.matchedUserName) {
    return <Badge tone="success" icon="check" label={shift.matchedUserName} />;
  }
  if (status !== 'open') {
    return null;
  }
  return shift.responseCount > 0 ? (
    <Badge tone="info" icon="users" label={t('common.responseCount', { count: shift.responseCount })} />
  ) : (
    <Badge label={t('common.noResponses')} />
  );
}

export function PostedList({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const shifts = [...query.data].sort(comparePeriods);
  const openShifts = shifts.filter((shift) => getEffectiveStatus(shift, now) === 'open');
  const stats = [
    { label: t('shiftStatuses.open'), value: openShifts.length },
    { label: t('myShifts.responses'), value: openShifts.reduce((total, shift) => total + shift.responseCount, 0) },
    {
      label: t('shiftStatuses.filled'),
      value: shifts.filter((shift) => getEffectiveStatus(shift, now) === 'filled').length,
    },
  ];

  function renderItem({ itemType, section, count, record: shift }) {
    if (itemType === 'heading') {
      return (
        <SectionTitle title={t(`shiftStatuses.${section}`)}>
          <Badge label={count} tone={SHIFT_STATUS_TONES[section]} />
        </SectionTitle>
      );
    }
    const routeName = section === 'open' && shift.responseCount > 0 ? 'Responses' : 'ShiftDetail';
    return (
      <ShiftCard
        shift={shift}
        title={formatDateTitle(shift.date)}
        detail={shift.placeName}
        badges={<ProgressBadge shift={shift} status={section} />}
        onPress={() => navigation.navigate(routeName, { shiftId: shift.id })}
      />
    );
  }

  const empty = (
    <EmptyView icon="calendar" title={t('myShifts.noPostedTitle')} message={t('myShifts.noPostedMessage')}>
      <Button label={t('myShifts.postFirst')} onPress={() => navigation.navigate('NewShift')} requiresNetwork />
    </EmptyView>
  );
  return (
    <VirtualList
      items={buildSectionItems(shifts, SECTIONS, (shift) => getEffectiveStatus(shift, now))}
      renderItem={renderItem}
      query={query}
      header={shifts.length > 0 && <StatPanel stats={stats} />}
      empty={empty}
    />
  );
}
