import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../../components/AmountRow.js';
import { IconTile, ListCard } from '../../../components/ui/index.js';
import { findPublicHoliday } from '../../../functions/domain/holidays.js';
import { hasMissingRate } from '../../../functions/domain/invoiceProposals.js';
import { getLineCents, getRoundingCents, getTotalCents } from '../../../functions/domain/invoiceTotals.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';
import { formatInvoiceHours, formatLineDate } from '../../../lib/format/invoices.js';
import { formatMoney } from '../../../lib/format/money.js';
import { joinDetails } from '../../../lib/format/text.js';

function LineRow({ line, onPress }) {
  const { t } = useTranslation();
  const { description, rateCents, rosterEntry } = line;
  const hours = formatInvoiceHours(line.hours);
  const hasRate = rateCents !== null;
  const price = hasRate ? `${hours} × ${formatMoney(rateCents)}` : joinDetails(hours, t('invoicing.rateMissing'));
  const holiday = rosterEntry && findPublicHoliday(rosterEntry.date);

  return (
    <AmountRow
      leading={rosterEntry ? <IconTile {...SHIFT_TYPE_STYLES[rosterEntry.type]} /> : <IconTile icon="edit-3" />}
      overline={holiday && t(`holidays.${holiday}`)}
      title={joinDetails(rosterEntry && formatLineDate(rosterEntry.date), description)}
      detail={price}
      cents={hasRate ? getLineCents(line) : null}
      onPress={onPress}
    />
  );
}

/** The lines with their rounding and total. `onPressLine(index)` makes each line a button. */
export function InvoiceLines({ lines, totalLabel, onPressLine }) {
  const { t } = useTranslation();
  const hasTotal = lines.length > 0 && !hasMissingRate(lines);
  const roundingCents = hasTotal ? getRoundingCents(lines) : 0;

  return (
    <ListCard>
      {lines.map((line, index) => (
        <LineRow key={index} line={line} onPress={onPressLine && (() => onPressLine(index))} />
      ))}
      {roundingCents !== 0 && <AmountRow title={t('invoiceDetail.rounding')} cents={roundingCents} />}
      {hasTotal && <AmountRow title={totalLabel ?? t('invoiceDetail.total')} cents={getTotalCents(lines)} />}
    </ListCard>
  );
}
