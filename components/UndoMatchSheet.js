import { useTranslation } from 'react-i18next';

import { HOUR_MS } from '../functions/domain/amsterdamTime.js';
import { MAX_NOTE_LENGTH } from '../functions/domain/limits.js';
import { getStartInstant } from '../functions/domain/periods.js';
import { createTextSchema } from '../functions/domain/schemas/fields.js';
import { undoMatchSchema } from '../functions/domain/schemas/matching.js';
import { useUndoMatch } from '../hooks/matching.js';
import { useForm } from '../hooks/useForm.js';
import { useNow } from '../hooks/useNow.js';
import { formatShiftSpan } from '../lib/format/shifts.js';
import { getFirstName } from '../lib/format/text.js';
import { useUserId } from '../providers/SessionProvider.js';
import { MatchContactRow } from './MatchContactRow.js';
import { ConfirmSheet, InlineAlert, ListCard, showSuccessToast, TextField } from './ui/index.js';

const SHORT_NOTICE_MS = 72 * HOUR_MS;

/** Undoes the match of `shift`. The locum must give a reason, and at short notice is asked to phone as well. */
export function UndoMatchSheet({ shift, onClose }) {
  const { t } = useTranslation();
  const undo = useUndoMatch();
  const isLocum = shift.matchedUserId === useUserId();
  const isShortNotice = getStartInstant(shift) - useNow() < SHORT_NOTICE_MS;
  const side = isLocum ? 'locum' : 'poster';
  const name = getFirstName(isLocum ? shift.posterName : shift.matchedUserName);

  function handleSuccess() {
    onClose();
    showSuccessToast(t(`undoMatch.${side}.done`));
  }

  const form = useForm({
    initialValues: { shiftId: shift.id, reason: '' },
    schema: isLocum ? undoMatchSchema.shape({ reason: createTextSchema(MAX_NOTE_LENGTH) }) : undoMatchSchema,
    onSubmit: (values) => undo.mutate(values, { onSuccess: handleSuccess }),
  });

  return (
    <ConfirmSheet
      overline={formatShiftSpan([shift])}
      title={t(`undoMatch.${side}.title`)}
      message={t('undoMatch.message', { name })}
      confirmLabel={t(`undoMatch.${side}.confirm`)}
      mutation={undo}
      hasChanges={form.dirty}
      onConfirm={form.submitForm}
      onClose={onClose}
      isDestructive
    >
      {isLocum && isShortNotice && (
        <>
          <InlineAlert tone="warning" message={t('undoMatch.shortNotice', { name })} />
          <ListCard>
            <MatchContactRow shift={shift} />
          </ListCard>
        </>
      )}
      <TextField
        {...form.bindField('reason')}
        label={t(`undoMatch.${side}.reason`)}
        placeholder={t('undoMatch.reasonPlaceholder', { name })}
        multiline
      />
    </ConfirmSheet>
  );
}
