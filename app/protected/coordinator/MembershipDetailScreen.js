import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoteCard } from '../../../components/NoteCard.js';
import {
  ActionBar,
  Button,
  QueryView,
  ScrollContent,
  SectionTitle,
  showSuccessToast,
  SubmitButton,
} from '../../../components/ui/index.js';
import { getMembershipId } from '../../../functions/domain/ids.js';
import { isActiveMembership } from '../../../functions/domain/organisations.js';
import { useMembership, useReviewMembership } from '../../../hooks/members.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { CoordinatorScreen } from './CoordinatorScreen.js';
import { MemberCard } from './MemberCard.js';
import { MemberSettings } from './MemberSettings.js';
import { MembershipDocuments } from './MembershipDocuments.js';
import { RejectApplicationSheet } from './RejectApplicationSheet.js';

function MembershipDetail({ membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const review = useReviewMembership();
  const { id: membershipId, status, userName: name } = membership;

  function finishReview(toastTitle) {
    showSuccessToast(toastTitle);
    navigation.goBack();
  }

  function acceptApplication() {
    review.mutate(
      { membershipId, status: 'accepted' },
      { onSuccess: () => finishReview(t('applications.accepted', { name })) },
    );
  }

  function confirmRejection() {
    openSheet(RejectApplicationSheet, {
      membership,
      onSuccess: () => finishReview(t('applications.rejected', { name })),
    });
  }

  return (
    <>
      <ScrollContent>
        <MemberCard membership={membership} />
        {status === 'applied' && <NoteCard label={t('membership.motivation')} text={membership.motivation} />}
        <NoteCard label={t('membership.rejectReason')} text={membership.rejectReason} />
        {isActiveMembership(membership) && (
          <>
            <SectionTitle title={t('membership.sharedDocuments')} />
            <MembershipDocuments membership={membership} />
          </>
        )}
        {status === 'accepted' && <MemberSettings membership={membership} />}
      </ScrollContent>
      {status === 'applied' && (
        <ActionBar error={review.error}>
          <Button
            variant="danger"
            label={t('applications.reject')}
            onPress={confirmRejection}
            isDisabled={review.isPending}
            requiresNetwork
          />
          <SubmitButton label={t('applications.accept')} mutation={review} onPress={acceptApplication} />
        </ActionBar>
      )}
    </>
  );
}

/** An application to decide on, or a member to manage. */
export function MembershipDetailScreen({ route }) {
  const { t } = useTranslation();
  const { orgId, userId } = route.params;
  const query = useMembership(getMembershipId(orgId, userId));
  const title = t(query.data?.status === 'applied' ? 'applications.reviewTitle' : 'applications.membershipTitle');

  return (
    <CoordinatorScreen orgId={orgId} title={title}>
      <QueryView query={query}>{(membership) => <MembershipDetail membership={membership} />}</QueryView>
    </CoordinatorScreen>
  );
}
