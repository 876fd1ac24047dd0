import { useTranslation } from 'react-i18next';

import { CancelShiftsSheet } from '../../../components/CancelShiftsSheet.js';
import { EditShiftsSheet } from '../../../components/EditShiftsSheet.js';
import { BottomBar, Button, InlineAlert, Row } from '../../../components/ui/index.js';
import { formatShiftDates } from '../../../lib/format/shifts.js';
import { capitaliseText } from '../../../lib/format/text.js';
import { useSheets } from '../../../providers/SheetProvider.js';

/** Edits or cancels the selected `shifts`, and calls `onDone` afterwards. */
export function SelectionActionBar({ shifts, onDone }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const filledShifts = shifts.filter((shift) => shift.status === 'filled');
  const openCount = shifts.length - filledShifts.length;

  return (
    <BottomBar>
      {filledShifts.length > 0 && (
        <InlineAlert
          tone="warning"
          icon="info"
          message={t('myShifts.selection.filled', {
            count: filledShifts.length,
            dates: capitaliseText(formatShiftDates(filledShifts)),
          })}
        />
      )}
      <Row wraps>
        <Button
          variant="danger"
          label={
            shifts.length > 0
              ? t('myShifts.selection.cancelCount', { shiftCount: shifts.length })
              : t('myShifts.selection.cancel')
          }
          isDisabled={shifts.length === 0}
          onPress={() => openSheet(CancelShiftsSheet, { shifts, onDone })}
          requiresNetwork
          fills
        />
        <Button
          label={openCount > 0 ? t('myShifts.selection.editCount', { shiftCount: openCount }) : t('common.edit')}
          isDisabled={openCount === 0}
          onPress={() => openSheet(EditShiftsSheet, { shifts, onDone })}
          requiresNetwork
          fills
        />
      </Row>
    </BottomBar>
  );
}
