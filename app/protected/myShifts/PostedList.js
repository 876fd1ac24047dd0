import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Button, EmptyView, SectionTitle, StatPanel } from '../../../components/ui/index.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { usePostedHistory } from '../../../hooks/postedShifts.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useNow } from '../../../hooks/useNow.js';
import { SHIFT_STATUS_TONES } from '../../../lib/design/shiftStyles.js';
import { buildSectionItems, mergeWithHistory } from './buildSectionItems.js';
import { HistoryList } from './HistoryList.js';
import { PostedSeriesCard } from './PostedSeriesCard.js';
import { PostedShiftCard } from './PostedShiftCard.js';
import { SELECTABLE_STATUSES } from './ShiftSelection.js';

const SECTIONS = ['open', 'filled', 'cancelled', 'past'];

function PostedStats({ openShifts, filledShifts }) {
  const { t } = useTranslation();
  const stats = [
    { label: t('shiftStatuses.open'), value: openShifts.length },
    { label: t('myShifts.responses'), value: openShifts.reduce((total, shift) => total + shift.responseCount, 0) },
    { label: t('shiftStatuses.filled'), value: filledShifts.length },
  ];
  return <StatPanel stats={stats} />;
}

/** `onSelect(shifts)` starts multi-select with those shifts ticked. */
export function PostedList({ shifts, expansion, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const historyQuery = usePostedHistory();
  const getSection = (shift) => getEffectiveStatus(shift, now);
  const items = buildSectionItems(mergeWithHistory(shifts, historyQuery.data), { sections: SECTIONS, getSection });
  const openShifts = shifts.filter((shift) => getSection(shift) === 'open');
  const filledShifts = shifts.filter((shift) => getSection(shift) === 'filled');

  function openShift(shift) {
    const hasCandidates = getSection(shift) === 'open' && shift.responseCount > 0;
    // Responses are not stored on the phone.
    navigation.navigate(hasCandidates && isOnline ? 'Responses' : 'ShiftDetail', { shiftId: shift.id });
  }

  function renderHeading({ section, count }, hasSelectButton) {
    return (
      <SectionTitle title={t(`myShifts.postedSections.${section}`)}>
        {hasSelectButton && (
          <Button variant="link" label={t('myShifts.selection.start')} onPress={() => onSelect([])} />
        )}
        {!hasSelectButton && section !== 'past' && <Badge label={count} tone={SHIFT_STATUS_TONES[section]} />}
      </SectionTitle>
    );
  }

  function renderItem(item, index) {
    const isSelectable = SELECTABLE_STATUSES.includes(item.section);
    if (item.itemType === 'heading') {
      return renderHeading(item, isSelectable && index === 0);
    }
    if (item.itemType === 'shift') {
      return (
        <PostedShiftCard
          shift={item.shift}
          status={item.section}
          onPress={() => openShift(item.shift)}
          onLongPress={isSelectable ? () => onSelect([item.shift]) : undefined}
        />
      );
    }
    const filledCount = filledShifts.filter((shift) => shift.seriesId === item.shifts[0].seriesId).length;
    return (
      <PostedSeriesCard
        {...expansion.getExpansion(item)}
        shifts={item.shifts}
        status={item.section}
        filledCount={item.section === 'open' ? filledCount : 0}
        onOpenShift={openShift}
        onSelect={isSelectable ? onSelect : undefined}
      />
    );
  }

  const empty = (
    <EmptyView icon="calendar" title={t('myShifts.noPostedTitle')} message={t('myShifts.noPostedMessage')}>
      <Button label={t('myShifts.postFirst')} onPress={() => navigation.navigate('NewShift')} requiresNetwork />
    </EmptyView>
  );
  return (
    <HistoryList
      items={items}
      renderItem={renderItem}
      isLatestItem={expansion.isLatestItem}
      historyQuery={historyQuery}
      header={items.length > 0 && <PostedStats openShifts={openShifts} filledShifts={filledShifts} />}
      empty={empty}
    />
  );
}
