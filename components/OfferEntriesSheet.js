import { useTranslation } from 'react-i18next';

import { shiftTermsSchema } from '../functions/domain/schemas/newShift.js';
import { useOfferEntries } from '../hooks/roster.js';
import { useForm } from '../hooks/useForm.js';
import { ShiftTermsFields } from './ShiftTermsFields.js';
import { Sheet, SubmitButton, Text } from './ui/index.js';
import { useEntryResultReport } from './useEntryResultReport.js';

/** Puts published roster `entries` on offer, with an optional rate and notes. `children` come first. */
export function OfferEntriesSheet({ orgId, entries, message, onDone, onClose, children, ...sheetProps }) {
  const { t } = useTranslation();
  const offer = useOfferEntries();
  const reportResult = useEntryResultReport('rosterOffer.done');

  function handleSuccess(result) {
    onClose();
    onDone?.();
    reportResult(result, entries);
  }

  const form = useForm({
    initialValues: { rateText: '', notes: '' },
    schema: shiftTermsSchema,
    onSubmit: (terms) =>
      offer.mutate({ orgId, entryIds: entries.map((entry) => entry.id), ...terms }, { onSuccess: handleSuccess }),
  });

  return (
    <Sheet
      error={offer.error}
      actions={
        <SubmitButton
          label={t('rosterOffer.submit', { count: entries.length })}
          mutation={offer}
          onPress={form.submitForm}
        />
      }
      hasChanges={form.dirty}
      onClose={onClose}
      {...sheetProps}
    >
      {children}
      <Text color="secondaryText">{message}</Text>
      <ShiftTermsFields form={form} />
    </Sheet>
  );
}
