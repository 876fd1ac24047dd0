import { useTranslation } from 'react-i18next';

import { reviewMembershipSchema } from '../../../functions/domain/schemas/organisations.js';
import { useReviewMembership } from '../../../hooks/members.js';
import { getFirstName } from '../../../lib/format/text.js';
import { ExplanationSheet } from './ExplanationSheet.js';

export function RejectApplicationSheet({ membership, onSuccess, onClose }) {
  const { t } = useTranslation();
  const review = useReviewMembership();
  return (
    <ExplanationSheet
      overline={membership.userName}
      title={t('applications.rejectTitle')}
      label={t('applications.reason')}
      hint={t('applications.reasonHint', { name: getFirstName(membership.userName) })}
      confirmLabel={t('applications.reject')}
      input={{ membershipId: membership.id, status: 'rejected' }}
      schema={reviewMembershipSchema}
      fieldName="reason"
      mutation={review}
      onSuccess={onSuccess}
      onClose={onClose}
      isDestructive
    />
  );
}
