import { useTranslation } from 'react-i18next';

import { CoordinatorGate } from '../../../components/CoordinatorGate.js';
import { DiscardGuard, RoundButton, Screen, SegmentedControl, StackHeader } from '../../../components/ui/index.js';
import { AllInvoicesSegment } from './AllInvoicesSegment.js';
import { OutstandingSegment } from './OutstandingSegment.js';
import { ProposalsSegment } from './ProposalsSegment.js';
import { useProposalEdits } from './useProposalEdits.js';

const SEGMENTS = ['proposals', 'outstanding', 'all'];

export function InvoicingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orgId, month } = route.params;
  const segment = SEGMENTS.includes(route.params.segment) ? route.params.segment : 'proposals';
  // Held here, so that edits survive a look at another segment or month.
  const edits = useProposalEdits();

  const header = (
    <>
      <StackHeader overline={t('invoicing.overline')} title={t('invoicing.title')}>
        <RoundButton
          icon="plus"
          label={t('invoiceEditor.open')}
          onPress={() => navigation.navigate('NewInvoice', { orgId })}
          requiresNetwork
        />
      </StackHeader>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`invoicing.segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
    </>
  );

  return (
    <CoordinatorGate orgId={orgId}>
      <Screen header={header}>
        <DiscardGuard hasChanges={edits.hasEdits} />
        {segment === 'proposals' && <ProposalsSegment orgId={orgId} requestedMonth={month} edits={edits} />}
        {segment === 'outstanding' && <OutstandingSegment orgId={orgId} />}
        {segment === 'all' && <AllInvoicesSegment orgId={orgId} />}
      </Screen>
    </CoordinatorGate>
  );
}
