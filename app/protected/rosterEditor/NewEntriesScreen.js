import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { DateSelectionField } from '../../../components/DateSelectionField.js';
import {
  ActionBar,
  Chip,
  DiscardGuard,
  QueryView,
  ScrollContent,
  SkeletonFields,
  SubmitButton,
} from '../../../components/ui/index.js';
import { useEntryResultReport } from '../../../components/useEntryResultReport.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { getMonth, isValidDate } from '../../../functions/domain/dates.js';
import { MAX_SERIES_SIZE } from '../../../functions/domain/limits.js';
import { newEntriesFormSchema } from '../../../functions/domain/schemas/rosterForms.js';
import { DEFAULT_TIMES_BY_TYPE } from '../../../functions/domain/shifts.js';
import { useOrganisation } from '../../../hooks/organisations.js';
import { useSaveEntries } from '../../../hooks/rosterEditor.js';
import { useForm } from '../../../hooks/useForm.js';
import { useFormId } from '../../../hooks/useFormId.js';
import { useToday } from '../../../hooks/useNow.js';
import { PostChips, TypeAndTimeFields } from './EntryFields.js';

const INITIAL_VALUES = { posts: [], type: 'evening', ...DEFAULT_TIMES_BY_TYPE.evening, dates: [] };

/** Returns a vacant entry for every post on every date. */
function buildEntries(idPrefix, { posts, dates, ...times }) {
  return dates.flatMap((date) =>
    posts.map((post, index) => ({ id: `${idPrefix}-${date}-${index}`, post, date, ...times, userId: null })),
  );
}

function NewEntriesForm({ organisation, initialMonth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orgId = organisation.id;
  const formId = useFormId();
  const save = useSaveEntries();
  const reportResult = useEntryResultReport('rosterEntry.added');

  function saveEntries(submittedValues) {
    const entries = buildEntries(formId, submittedValues);
    const onSuccess = (result) => {
      navigation.popTo('RosterEditor', { orgId, date: entries[0].date });
      reportResult(result, entries);
    };
    save.mutate({ orgId, entries }, { onSuccess });
  }

  const form = useForm({ initialValues: INITIAL_VALUES, schema: newEntriesFormSchema, onSubmit: saveEntries });
  const { posts, dates } = form.values;

  return (
    <>
      <DiscardGuard hasChanges={form.dirty} mutation={save} />
      <ScrollContent>
        <PostChips
          label={t('rosterEntry.posts')}
          error={form.getFieldError('posts')}
          role="checkbox"
          posts={organisation.posts}
          selectedPosts={posts}
          onPress={(post) => form.setFieldValue('posts', toggleItem(posts, post))}
        >
          <Chip
            icon="edit-2"
            label={t('rosterEntry.editPosts')}
            onPress={() => navigation.navigate('OrganisationSettings', { orgId })}
          />
        </PostChips>
        <TypeAndTimeFields
          form={form}
          onTypePress={(type) => form.setValues({ ...form.values, type, ...DEFAULT_TIMES_BY_TYPE[type] })}
        />
        <DateSelectionField {...form.bindField('dates')} initialMonth={initialMonth} maxCount={MAX_SERIES_SIZE} />
      </ScrollContent>
      <ActionBar
        title={t('common.dayCount', { count: dates.length })}
        detail={t('rosterEntry.postCount', { count: posts.length })}
        error={save.error}
      >
        <SubmitButton
          label={t('rosterEntry.submit', { count: Math.max(posts.length * dates.length, 1) })}
          mutation={save}
          onPress={form.submitForm}
        />
      </ActionBar>
    </>
  );
}

/** The route parameter `date` picks the month that the calendar opens on. */
export function NewEntriesScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { orgId, date } = route.params;
  const query = useOrganisation(orgId);
  const initialMonth = getMonth(isValidDate(date) && date > today ? date : today);

  return (
    <CoordinatorScreen orgId={orgId} title={t('rosterEntry.add')} isModal>
      <QueryView query={query} skeleton={<SkeletonFields />}>
        {(organisation) => <NewEntriesForm organisation={organisation} initialMonth={initialMonth} />}
      </QueryView>
    </CoordinatorScreen>
  );
}
