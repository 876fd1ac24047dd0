import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  EmptyView,
  QueryView,
  RoundButton,
  Screen,
  ScrollContent,
  SectionTitle,
  StackHeader,
} from '../../../components/ui/index.js';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { rankCandidates } from '../../../functions/domain/responses.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { combineQueries } from '../../../hooks/combineQueries.js';
import { useShiftResponses } from '../../../hooks/matching.js';
import { useShift } from '../../../hooks/shifts.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDate, formatTimeRange } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { CandidateCard } from './CandidateCard.js';
import { MatchSheet } from './MatchSheet.js';

const TONES_BY_SECTION = { matched: 'success', full: 'success', partial: 'warning', declined: 'neutral' };

function getSection({ status, hasFullCoverage }) {
  if (status !== 'sent') {
    return status;
  }
  return hasFullCoverage ? 'full' : 'partial';
}

function CandidateSections({ shift, responses }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const now = useNow();
  const isOpen = getEffectiveStatus(shift, now) === 'open';
  const candidatesBySection = groupByKey(rankCandidates(responses, shift), getSection);
  const sections = Object.keys(TONES_BY_SECTION).filter((section) => candidatesBySection.has(section));

  return sections.map((section) => (
    <Fragment key={section}>
      <SectionTitle title={t(`responses.sections.${section}`)}>
        <Badge label={candidatesBySection.get(section).length} tone={TONES_BY_SECTION[section]} />
      </SectionTitle>
      {candidatesBySection.get(section).map((candidate) => (
        <CandidateCard
          key={candidate.id}
          candidate={candidate}
          shift={shift}
          now={now}
          onMatch={
            isOpen && candidate.status === 'sent' ? () => openSheet(MatchSheet, { shift, candidate }) : undefined
          }
        />
      ))}
    </Fragment>
  ));
}

export function ResponsesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const query = combineQueries({ shift: useShift(shiftId), responses: useShiftResponses(shiftId) });
  const shift = query.data?.shift;
  const responses = query.data?.responses.filter((response) => response.status !== 'withdrawn') ?? [];

  function openShiftDetail() {
    navigation.navigate('ShiftDetail', { shiftId }, { pop: true });
  }

  const header = (
    <StackHeader
      overline={shift && joinDetails(formatDate(shift.date), formatTimeRange(shift))}
      title={responses.length > 0 ? t('common.responseCount', { count: responses.length }) : t('responses.title')}
    >
      <RoundButton icon="info" label={t('responses.viewShift')} onPress={openShiftDetail} />
    </StackHeader>
  );
  const empty = (
    <EmptyView icon="users" title={t('common.noResponses')} message={t('responses.emptyMessage')}>
      <Button variant="secondary" label={t('responses.viewShift')} onPress={openShiftDetail} />
    </EmptyView>
  );

  return (
    <Screen header={header} query={query}>
      <QueryView query={{ ...query, data: shift }}>
        {() => (
          <ScrollContent query={query}>
            {responses.length > 0 ? <CandidateSections shift={shift} responses={responses} /> : empty}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
