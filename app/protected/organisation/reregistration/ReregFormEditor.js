import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  DiscardGuard,
  InlineAlert,
  ScrollContent,
  SubmitButton,
} from '../../../../components/ui/index.js';
import { formatHours } from '../../../../functions/domain/hours.js';
import { submitReregFormSchema } from '../../../../functions/domain/schemas/reregistration.js';
import { useForm } from '../../../../hooks/useForm.js';
import { useToday } from '../../../../hooks/useNow.js';
import { ReregFormFields } from './ReregFormFields.js';
import { useDraftAutosave } from './useDraftAutosave.js';

const EMPTY_ANSWERS = {
  standbyHours: null,
  trainingHours: null,
  hasPeerReview: null,
  remarks: null,
  isDeclared: false,
};

/** Returns the stored answers as the text of their fields. A new form starts from the rostered hours. */
function getFieldValues({ storedForm, rosteredWork }, language) {
  const { hoursWorked, answers } = storedForm ?? { hoursWorked: rosteredWork.hours || null, answers: EMPTY_ANSWERS };
  const formatField = (hours) => (hours === null ? '' : formatHours(hours, language));
  return {
    hoursWorked: formatField(hoursWorked),
    answers: {
      ...answers,
      standbyHours: formatField(answers.standbyHours),
      trainingHours: formatField(answers.trainingHours),
    },
  };
}

function getStatusKey({ form, autosave, storedForm }) {
  if (form.submitCount > 0 && !form.isValid) {
    return 'invalid';
  }
  if (autosave.hasUnsavedChanges) {
    return 'unsaved';
  }
  return storedForm ? 'saved' : 'new';
}

/** `storedForm` is null until the first draft has been saved. `onSubmit` starts `submission`. */
export function ReregFormEditor({ orgId, year, storedForm, rosteredWork, submission, onSubmit }) {
  const { t, i18n } = useTranslation();
  const isCurrentYear = useToday().startsWith(String(year));
  const form = useForm({
    initialValues: { orgId, year, ...getFieldValues({ storedForm, rosteredWork }, i18n.language) },
    schema: submitReregFormSchema,
    onSubmit,
  });
  const autosave = useDraftAutosave({ values: form.values, isStored: storedForm !== null });

  return (
    <>
      <DiscardGuard hasChanges={autosave.hasUnsavedChanges} mutation={submission} />
      <ScrollContent>
        {storedForm?.status === 'returned' && (
          <InlineAlert
            tone="warning"
            icon="corner-up-left"
            message={t('reregistration.returnedNotice', { remark: storedForm.reviewRemark })}
          />
        )}
        {isCurrentYear && <InlineAlert message={t('reregistration.currentYearNotice', { year })} />}
        <ReregFormFields form={form} rosteredWork={rosteredWork} />
        {autosave.hasFailed && (
          <InlineAlert
            tone="danger"
            message={t('reregistration.autosaveFailed')}
            action={<Button variant="link" label={t('common.retry')} onPress={autosave.saveDraft} requiresNetwork />}
          />
        )}
      </ScrollContent>
      <ActionBar
        title={t('reregistration.statuses.draft')}
        detail={t(`reregistration.draftStates.${getStatusKey({ form, autosave, storedForm })}`)}
        error={submission.error}
      >
        <SubmitButton label={t('reregistration.submit')} mutation={submission} onPress={form.submitForm} />
      </ActionBar>
    </>
  );
}
