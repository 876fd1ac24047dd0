import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller, DateField, FieldFrame, Row } from '../../../components/ui/index.js';
import { addDaysToDate, addMonthsToMonth, getMonth, getMonthRange } from '../../../functions/domain/dates.js';
import { useToday } from '../../../hooks/useNow.js';
import { formatDateTitle } from '../../../lib/format/dates.js';

const PRESET_MONTH_COUNT = 6;

function listPresets(t, today) {
  const months = Array.from({ length: PRESET_MONTH_COUNT }, (_, index) => addMonthsToMonth(getMonth(today), index));
  return [
    { label: t('search.anyDate'), dateFrom: null, dateTo: null },
    { label: t('search.nextSevenDays'), dateFrom: today, dateTo: addDaysToDate(today, 6) },
    ...months.map((month) => ({ label: formatDateTitle(month, 'month'), ...getMonthRange(month) })),
  ];
}

/** Edits `dateFrom` and `dateTo` of `form`, by preset or by picker. */
export function DateRangeFields({ form }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <FieldFrame label={t('search.period')}>
        <ChipScroller>
          {listPresets(t, today).map(({ label, dateFrom, dateTo }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={form.values.dateFrom === dateFrom && form.values.dateTo === dateTo}
              onPress={() => form.setValues({ ...form.values, dateFrom, dateTo })}
            />
          ))}
        </ChipScroller>
      </FieldFrame>
      <Row gap="md" align="flex-start">
        <DateField {...form.bindField('dateFrom')} label={t('search.dateFrom')} minDate={today} fills />
        <DateField
          {...form.bindField('dateTo')}
          label={t('search.dateTo')}
          minDate={form.values.dateFrom ?? today}
          fills
        />
      </Row>
    </>
  );
}
