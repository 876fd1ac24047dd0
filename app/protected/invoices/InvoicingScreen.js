import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { DiscardGuard, RoundButton, SegmentedControl, StackHeader } from '../../../components/ui/index.js';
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
      <StackHeader overline={t('hub.console')} title={t('console.titles.Invoicing')}>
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
    <CoordinatorScreen orgId={orgId} header={header}>
      <DiscardGuard hasChanges={edits.hasEdits} />
      {segment === 'proposals' && <ProposalsSegment orgId={orgId} requestedMonth={month} edits={edits} />}
      {segment === 'outstanding' && <OutstandingSegment orgId={orgId} />}
      {segment === 'all' && <AllInvoicesSegment orgId={orgId} />}
    </CoordinatorScreen>
  );
}
