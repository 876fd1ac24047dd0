import { useTranslation } from 'react-i18next';

import { InlineQueryState } from '../../../components/InlineQueryState.js';
import {
  Chip,
  ChipGroup,
  DateField,
  FieldFrame,
  InlineAlert,
  ListCard,
  Row,
  Sheet,
  SubmitButton,
  SwitchRow,
} from '../../../components/ui/index.js';
import { useEntryResultReport } from '../../../components/useEntryResultReport.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { getWeekNumber } from '../../../functions/domain/dates.js';
import { getLatestAllowedDate } from '../../../functions/domain/periods.js';
import { weekCopyFormSchema } from '../../../functions/domain/schemas/rosterForms.js';
import { buildWeekCopies, listCopyPeriods } from '../../../functions/domain/weekCopies.js';
import { useExistingEntries, useSaveEntries } from '../../../hooks/rosterEditor.js';
import { useForm } from '../../../hooks/useForm.js';
import { useFormId } from '../../../hooks/useFormId.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateRange, formatDateTitle } from '../../../lib/format/dates.js';
import { formatReason } from '../../../lib/format/errors.js';
import { joinDetails } from '../../../lib/format/text.js';

function PeriodFields({ form, periods, now }) {
  const { t } = useTranslation();
  const bounds = { minDate: getToday(now), maxDate: getLatestAllowedDate(now) };
  return (
    <>
      <FieldFrame label={t('rosterCopy.target')}>
        <ChipGroup>
          {periods.map(({ month, dateFrom, dateTo }) => (
            <Chip
              key={month ?? dateFrom}
              role="radio"
              label={month ? formatDateTitle(month, 'month') : t('calendar.week', { week: getWeekNumber(dateFrom) })}
              isSelected={dateFrom === form.values.dateFrom && dateTo === form.values.dateTo}
              onPress={() => form.setValues({ ...form.values, dateFrom, dateTo })}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FieldFrame error={form.errors.dateTo && formatReason(form.errors.dateTo)}>
        <Row gap="md" align="flex-end">
          <DateField {...form.bindField('dateFrom')} {...bounds} label={t('rosterCopy.from')} fills />
          <DateField {...form.bindField('dateTo')} {...bounds} label={t('rosterCopy.to')} error={null} fills />
        </Row>
      </FieldFrame>
    </>
  );
}

/** Repeats the entries of `week` as drafts. `onDone(date)` receives the date of the first copy. */
export function CopyWeekSheet({ orgId, week, sourceEntries, onDone, onClose }) {
  const { t } = useTranslation();
  const now = useNow();
  const idPrefix = useFormId();
  const save = useSaveEntries();
  const reportResult = useEntryResultReport('rosterEntry.added');
  const periods = listCopyPeriods(week, getToday(now));
  const form = useForm({
    initialValues: { dateFrom: periods[0].dateFrom, dateTo: periods[0].dateTo, keepsMembers: false },
    schema: weekCopyFormSchema,
  });

  const { dateFrom, dateTo } = form.values;
  const isValid = weekCopyFormSchema.isValidSync(form.values);
  const existingQuery = useExistingEntries(orgId, { dateFrom, dateTo }, { enabled: isValid });
  const copies =
    existingQuery.data &&
    buildWeekCopies({ ...form.values, sourceEntries, existingEntries: existingQuery.data, idPrefix, now });
  const hasCopies = copies?.length > 0;

  function handleSuccess(result) {
    onClose();
    onDone(copies[0].date);
    reportResult(result, copies);
  }

  const submitButton = (
    <SubmitButton
      label={hasCopies ? t('rosterEntry.submit', { count: copies.length }) : t('rosterCopy.title')}
      mutation={save}
      isLoading={save.isPending || existingQuery.isLoading}
      isDisabled={!hasCopies}
      onPress={() => save.mutate({ orgId, entries: copies }, { onSuccess: handleSuccess })}
    />
  );

  return (
    <Sheet
      overline={joinDetails(
        formatDateRange(week.dateFrom, week.dateTo),
        t('common.shiftCount', { count: sourceEntries.length }),
      )}
      title={t('rosterCopy.title')}
      error={save.error}
      actions={submitButton}
      onClose={onClose}
    >
      <PeriodFields form={form} periods={periods} now={now} />
      <ListCard>
        <SwitchRow
          icon="users"
          title={t('rosterCopy.keepMembers')}
          detail={t('rosterCopy.keepMembersHint')}
          value={form.values.keepsMembers}
          onChange={(value) => form.setFieldValue('keepsMembers', value)}
        />
      </ListCard>
      <InlineAlert message={t(copies?.length === 0 ? 'rosterCopy.nothingToCopy' : 'rosterCopy.hint')} />
      {existingQuery.error && <InlineQueryState query={existingQuery} />}
    </Sheet>
  );
}
