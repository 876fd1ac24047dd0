import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InvoicesSkeleton } from '../../../components/InvoicesSkeleton.js';
import {
  Button,
  EmptyView,
  PeriodStepper,
  QueryView,
  ScreenSection,
  ScrollContent,
} from '../../../components/ui/index.js';
import { addMonthsToMonth, getMonth, isValidDate } from '../../../functions/domain/dates.js';
import { useInvoiceProposals } from '../../../hooks/invoices.js';
import { useToday } from '../../../hooks/useNow.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { ProposalList } from './ProposalList.js';

/** Without a valid `requestedMonth` it shows last month, the one that is normally invoiced. */
export function ProposalsSegment({ orgId, requestedMonth, edits }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentMonth = getMonth(useToday());
  const month = isValidDate(`${requestedMonth}-01`) ? requestedMonth : addMonthsToMonth(currentMonth, -1);
  const query = useInvoiceProposals(orgId, month);
  const stepMonth = (monthCount) => navigation.setParams({ month: addMonthsToMonth(month, monthCount) });

  function renderProposals(proposals) {
    if (proposals.length > 0) {
      return <ProposalList key={month} orgId={orgId} rosterProposals={proposals} query={query} edits={edits} />;
    }
    return (
      <ScrollContent query={query}>
        <EmptyView
          icon="check-circle"
          title={t('invoicing.emptyTitle', { month })}
          message={t('invoicing.emptyMessage')}
        >
          <Button
            variant="tinted"
            label={t('invoicing.viewOutstanding')}
            onPress={() => navigation.setParams({ segment: 'outstanding' })}
          />
        </EmptyView>
      </ScrollContent>
    );
  }

  return (
    <>
      <ScreenSection>
        <PeriodStepper
          title={formatDateTitle(month, 'monthYear')}
          previousLabel={t('calendar.previousMonth')}
          nextLabel={t('calendar.nextMonth')}
          onPrevious={() => stepMonth(-1)}
          onNext={month < currentMonth ? () => stepMonth(1) : undefined}
        />
      </ScreenSection>
      <QueryView query={query} skeleton={<InvoicesSkeleton />}>
        {renderProposals}
      </QueryView>
    </>
  );
}
