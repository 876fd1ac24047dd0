import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CheckMark, Screen, SectionTitle, StackHeader, VirtualList } from '../../../components/ui/index.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { useNow } from '../../../hooks/useNow.js';
import { buildSectionItems } from './buildSectionItems.js';
import { PostedShiftCard } from './PostedShiftCard.js';
import { SelectionActionBar } from './SelectionActionBar.js';

export const SELECTABLE_STATUSES = ['open', 'filled'];

const ITEMS_IN_FIRST_VIEWPORT = 5;

const SelectableShiftCard = memo(function SelectableShiftCard({ shift, isSelected, onToggle }) {
  return (
    <PostedShiftCard
      shift={shift}
      status={shift.status}
      role="checkbox"
      aria-checked={isSelected}
      isSelected={isSelected}
      indicator={<CheckMark isChecked={isSelected} />}
      onPress={() => onToggle(shift.id)}
    />
  );
});

/** My shifts in multi-select: every open and filled shift of `query` has a row of its own. */
export function ShiftSelection({ query, initialIds, onClose }) {
  const { t } = useTranslation();
  const now = useNow();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const toggleShift = useCallback((shiftId) => setSelectedIds((ids) => toggleItem(ids, shiftId)), []);
  const items = useMemo(() => {
    const getSection = (shift) => getEffectiveStatus(shift, now);
    return buildSectionItems(query.data, { sections: SELECTABLE_STATUSES, getSection, groupsSeries: false });
  }, [query.data, now]);

  const shifts = items.flatMap((item) => item.shift ?? []);
  const selectedShifts = shifts.filter((shift) => selectedIds.includes(shift.id));
  const areAllSelected = selectedShifts.length === shifts.length;
  const initialIndex = items.findIndex((item) => item.id === initialIds[0]);

  function renderItem({ itemType, section, shift }) {
    return itemType === 'heading' ? (
      <SectionTitle title={t(`myShifts.postedSections.${section}`)} />
    ) : (
      <SelectableShiftCard shift={shift} isSelected={selectedIds.includes(shift.id)} onToggle={toggleShift} />
    );
  }

  const header = (
    <StackHeader
      title={t('myShifts.selection.title', { selectedCount: selectedShifts.length })}
      onBack={onClose}
      isModal
    >
      <Button
        variant="link"
        label={areAllSelected ? t('myShifts.selection.none') : t('myShifts.selection.all')}
        onPress={() => setSelectedIds(areAllSelected ? [] : shifts.map((shift) => shift.id))}
      />
    </StackHeader>
  );
  return (
    <Screen header={header} query={query}>
      <VirtualList
        items={items}
        renderItem={renderItem}
        initialScrollIndex={initialIndex >= ITEMS_IN_FIRST_VIEWPORT ? initialIndex : undefined}
      />
      <SelectionActionBar shifts={selectedShifts} onDone={onClose} />
    </Screen>
  );
}
