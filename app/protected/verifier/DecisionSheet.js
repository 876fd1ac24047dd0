import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipGroup,
  ConfirmSheet,
  InlineAlert,
  showSuccessToast,
  Text,
  TextField,
} from '../../../components/ui/index.js';
import { reviewAccountSchema } from '../../../functions/domain/schemas/accounts.js';
import { useReviewAccount } from '../../../hooks/accountReviews.js';
import { useForm } from '../../../hooks/useForm.js';
import { formatList, getFirstName } from '../../../lib/format/text.js';

const STATUSES_BY_DECISION = { approve: 'verified', reject: 'rejected', suspend: 'suspended', reinstate: 'verified' };
const COMMON_REJECT_REASONS = ['unreadable', 'numberNotFound', 'nameDiffers', 'notGp'];

function CommonReasonChips({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {COMMON_REJECT_REASONS.map((name) => {
        const text = t(`verifier.commonReasons.${name}.text`);
        return (
          <Chip
            key={name}
            role="radio"
            label={t(`verifier.commonReasons.${name}.label`)}
            isSelected={value === text}
            onPress={() => onChange(text)}
          />
        );
      })}
    </ChipGroup>
  );
}

/** Confirms `decision`, a key of `STATUSES_BY_DECISION`, on the revision of `account` that the verifier has seen. */
export function DecisionSheet({ account, decision, onDecided, onClose }) {
  const { t } = useTranslation();
  const review = useReviewAccount();
  const status = STATUSES_BY_DECISION[decision];
  const takesReason = status !== 'verified';
  const organisationNames = formatList(account.coordinatedOrganisations.map(({ name }) => name));
  const form = useForm({
    initialValues: { userId: account.id, revision: account.revision, status, reason: '' },
    schema: reviewAccountSchema,
    onSubmit: (values) => review.mutate(values, { onSuccess: handleSuccess }),
  });

  function getText(key) {
    const { name, registerNumber } = account;
    return t(`verifier.decisions.${decision}.${key}`, {
      name,
      registerNumber,
      firstName: getFirstName(name),
      organisationNames,
    });
  }

  function handleSuccess() {
    onClose();
    showSuccessToast(getText('done'));
    onDecided();
  }

  return (
    <ConfirmSheet
      title={getText('title')}
      confirmLabel={getText('label')}
      isDestructive={takesReason}
      mutation={review}
      hasChanges={form.dirty}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <Text color="secondaryText">{getText('message')}</Text>
      {decision === 'suspend' && organisationNames !== '' && (
        <InlineAlert tone="warning" message={getText('coordinatorWarning')} />
      )}
      {decision === 'reject' && <CommonReasonChips {...form.bindField('reason')} />}
      {takesReason && <TextField {...form.bindField('reason')} label={getText('reasonLabel')} multiline />}
    </ConfirmSheet>
  );
}
