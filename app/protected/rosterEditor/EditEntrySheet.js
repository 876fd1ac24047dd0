import { useTranslation } from 'react-i18next';

import {
  Button,
  DateField,
  InlineAlert,
  Row,
  SelectField,
  Sheet,
  showSuccessToast,
  SubmitButton,
} from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { removeDuplicates } from '../../../functions/domain/arrays.js';
import { getLatestAllowedDate } from '../../../functions/domain/periods.js';
import { getWeekRange, isDraftEntry } from '../../../functions/domain/rosterPlanning.js';
import { rosterEntrySchema } from '../../../functions/domain/schemas/roster.js';
import { useOrganisation } from '../../../hooks/organisations.js';
import { useSaveEntry } from '../../../hooks/rosterEditor.js';
import { useForm } from '../../../hooks/useForm.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { AssigneeSheet } from './AssigneeSheet.js';
import { DeleteEntriesSheet } from './BulkActionSheets.js';
import { PostChips, TypeAndTimeFields } from './EntryFields.js';

function MemberField({ form }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { orgId, date, userId, userName } = form.values;

  function setMember(member) {
    form.setValues((values) => ({ ...values, userId: member?.id ?? null, userName: member?.name ?? null }));
  }

  return (
    <Row gap="md" align="flex-end">
      <SelectField
        label={t('rosterEntry.member')}
        icon="user"
        valueText={userName}
        placeholder={t('roster.nobody')}
        onPress={() => openSheet(AssigneeSheet, { orgId, week: getWeekRange(date), onPick: setMember })}
        fills
      />
      {userId !== null && <Button variant="link" label={t('rosterEntry.vacate')} onPress={() => setMember(null)} />}
    </Row>
  );
}

export function EditEntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const now = useNow();
  const { orgId } = entry;
  const posts = removeDuplicates([...(useOrganisation(orgId).data?.posts ?? []), entry.post]);
  const save = useSaveEntry();

  function handleSuccess() {
    onClose();
    showSuccessToast(t('rosterEntry.saved'));
  }

  const form = useForm({
    initialValues: entry,
    schema: rosterEntrySchema,
    onSubmit: (values) => save.mutate({ entry: values }, { onSuccess: handleSuccess }),
  });
  const actions = (
    <>
      <Button
        variant="danger"
        label={t('common.delete')}
        onPress={() => openSheet(DeleteEntriesSheet, { orgId, entries: [entry], onDone: onClose })}
        requiresNetwork
      />
      <SubmitButton label={t('common.save')} mutation={save} isDisabled={!form.dirty} onPress={form.submitForm} />
    </>
  );

  return (
    <Sheet
      overline={t(isDraftEntry(entry) ? 'rosterEditor.draft' : 'rosterEditor.published')}
      title={t('rosterEntry.editTitle')}
      error={save.error}
      actions={actions}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <MemberField form={form} />
      <PostChips
        label={t('rosterEntry.post')}
        role="radio"
        posts={posts}
        selectedPosts={[form.values.post]}
        onPress={(post) => form.setFieldValue('post', post)}
      />
      <TypeAndTimeFields form={form} onTypePress={(type) => form.setFieldValue('type', type)} />
      <DateField
        {...form.bindField('date')}
        label={t('rosterEntry.date')}
        minDate={getToday(now)}
        maxDate={getLatestAllowedDate(now)}
      />
      {form.dirty && !isDraftEntry(entry) && (
        <InlineAlert
          tone="warning"
          message={t(entry.isOffered ? 'rosterEntry.notices.offered' : 'rosterEntry.notices.published')}
        />
      )}
    </Sheet>
  );
}
