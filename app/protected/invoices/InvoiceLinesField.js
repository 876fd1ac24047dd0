import { useTranslation } from 'react-i18next';

import { Button, Column, FieldFrame } from '../../../components/ui/index.js';
import { MAX_INVOICE_LINE_COUNT } from '../../../functions/domain/limits.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { InvoiceLines } from './InvoiceLines.js';
import { InvoiceLineSheet } from './InvoiceLineSheet.js';

/** A form field whose value is a list of invoice lines. */
export function InvoiceLinesField({ label, value: lines, error, onChange }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const isFull = lines.length >= MAX_INVOICE_LINE_COUNT;

  function editLine(editedIndex) {
    openSheet(InvoiceLineSheet, {
      line: lines[editedIndex],
      onApply: (editedLine) => onChange(lines.map((line, index) => (index === editedIndex ? editedLine : line))),
      onRemove: () => onChange(lines.filter((line, index) => index !== editedIndex)),
    });
  }

  return (
    <FieldFrame label={label} error={error} hint={isFull && t('invoiceEditor.full', { max: MAX_INVOICE_LINE_COUNT })}>
      <Column gap="sm">
        {lines.length > 0 && <InvoiceLines lines={lines} onPressLine={editLine} />}
        <Button
          variant="tinted"
          icon="plus"
          label={t('invoiceEditor.addLine')}
          isDisabled={isFull}
          onPress={() => openSheet(InvoiceLineSheet, { onApply: (line) => onChange([...lines, line]) })}
        />
      </Column>
    </FieldFrame>
  );
}
