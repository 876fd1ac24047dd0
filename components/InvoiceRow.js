import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayStatus } from '../functions/domain/invoices.js';
import { FIXED_CELL_FONT_SCALE } from '../lib/design/dimensions.js';
import { INVOICE_STATUS_STYLES } from '../lib/design/invoiceStyles.js';
import { AmountRow, RowCheckbox } from './AmountRow.js';
import { IconTile, Text } from './ui/index.js';

/** Opens its invoice. `onToggle(invoiceId)` adds a checkbox. */
export const InvoiceRow = memo(function InvoiceRow({ invoice, title, detail, isChecked, onToggle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getDisplayStatus(invoice);
  const { icon, tone } = INVOICE_STATUS_STYLES[status];
  const checkbox = onToggle && (
    <RowCheckbox
      label={t('invoicing.select', { name: `${title}, ${invoice.number}` })}
      isChecked={isChecked}
      onPress={() => onToggle(invoice.id)}
    />
  );

  return (
    <AmountRow
      leading={!onToggle && <IconTile icon={icon} tone={tone} />}
      title={title}
      detail={detail}
      cents={invoice.totalCents}
      caption={
        <Text variant="label" color={tone} maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
          {t(`invoices.statuses.${status}`)}
        </Text>
      }
      action={checkbox}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
});
