import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { DetailSkeleton } from '../../../components/DetailSkeleton.js';
import { NoteCard } from '../../../components/NoteCard.js';
import { QueryView, ScrollContent, SectionTitle } from '../../../components/ui/index.js';
import { getMembershipId } from '../../../functions/domain/ids.js';
import { isActiveMembership } from '../../../functions/domain/organisations.js';
import { useApplications, useMembership, useReviewMembership } from '../../../hooks/members.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DecisionBar } from './DecisionBar.js';
import { MemberCard } from './MemberCard.js';
import { MemberSettings } from './MemberSettings.js';
import { MembershipDocuments } from './MembershipDocuments.js';
import { RejectApplicationSheet } from './RejectApplicationSheet.js';
import { useFinishScreen } from './useFinishScreen.js';

function MembershipDetail({ membership }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const review = useReviewMembership();
  const { id: membershipId, orgId, status, userName: name } = membership;
  const nextApplication = useApplications(orgId).data?.find(({ id }) => id !== membershipId);
  const finishScreen = useFinishScreen(nextApplication && { orgId, userId: nextApplication.userId });

  function acceptApplication() {
    review.mutate(
      { membershipId, status: 'accepted' },
      { onSuccess: () => finishScreen(t('applications.accepted', { name })) },
    );
  }

  function confirmRejection() {
    openSheet(RejectApplicationSheet, {
      membership,
      onSuccess: () => finishScreen(t('applications.rejected', { name })),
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
        <DecisionBar
          approveLabel={t('applications.accept')}
          onApprove={acceptApplication}
          mutation={review}
          refusalProps={{ variant: 'danger', label: t('applications.reject'), onPress: confirmRejection }}
        />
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
    <CoordinatorScreen orgId={orgId} title={title} query={query}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(membership) => <MembershipDetail membership={membership} />}
      </QueryView>
    </CoordinatorScreen>
  );
}
