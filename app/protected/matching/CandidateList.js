import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  ListCard,
  ListRow,
  SectionTitle,
  UnavailableView,
  VirtualList,
} from '../../../components/ui/index.js';
import { UndoMatchSheet } from '../../../components/UndoMatchSheet.js';
import { rankCandidates } from '../../../functions/domain/responses.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { useOpenSeriesShifts } from '../../../hooks/shifts.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { CandidateCard } from './CandidateCard.js';
import { MatchSheet } from './MatchSheet.js';
import { NoResponsesView } from './NoResponsesView.js';
import { openRemainders } from './openRemainders.js';

const TONES_BY_SECTION = { matched: 'success', full: 'success', partial: 'warning', declined: 'neutral' };

function getSection({ status, hasFullCoverage }) {
  if (status !== 'sent') {
    return status;
  }
  return hasFullCoverage ? 'full' : 'partial';
}

function buildItems(candidates) {
  return Object.keys(TONES_BY_SECTION).flatMap((section) => {
    const sectionCandidates = candidates.filter((candidate) => getSection(candidate) === section);
    const heading = { id: section, itemType: 'heading', count: sectionCandidates.length };
    return sectionCandidates.length > 0 ? [heading, ...sectionCandidates] : [];
  });
}

export function CandidateList({ shift, responses, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const now = useNow();
  const status = getEffectiveStatus(shift, now);
  const { data: seriesShifts = [] } = useOpenSeriesShifts(shift);

  function handleMatched({ remainderIds, carriedResponseCount }) {
    if (carriedResponseCount > 0) {
      openRemainders(navigation, remainderIds);
    }
  }

  function openMatchSheet(candidate) {
    const otherResponses = responses.filter((response) => response.status === 'sent' && response.id !== candidate.id);
    openSheet(MatchSheet, { shift, candidate, otherResponses, onMatched: handleMatched });
  }

  function renderButton(candidate) {
    if (status === 'filled' && candidate.status === 'matched') {
      return (
        <Button
          variant="danger"
          label={t('undoMatch.poster.confirm')}
          onPress={() => openSheet(UndoMatchSheet, { shift })}
          requiresNetwork
          fills
        />
      );
    }
    if (status !== 'open' || candidate.status !== 'sent' || !candidate.coveredPeriod) {
      return null;
    }
    return (
      <Button
        variant={candidate.hasFullCoverage ? 'primary' : 'tinted'}
        label={t('responses.match')}
        accessibilityLabel={t('responses.matchTo', { name: candidate.userName })}
        onPress={() => openMatchSheet(candidate)}
        requiresNetwork
        fills
      />
    );
  }

  function renderItem(item) {
    return item.itemType === 'heading' ? (
      <SectionTitle title={t(`responses.sections.${item.id}`)}>
        <Badge label={item.count} tone={TONES_BY_SECTION[item.id]} />
      </SectionTitle>
    ) : (
      <CandidateCard candidate={item} shift={shift} now={now}>
        {renderButton(item)}
      </CandidateCard>
    );
  }

  const planRow = seriesShifts.some((other) => other.id !== shift.id && other.responseCount > 0) && (
    <ListCard>
      <ListRow
        icon="layers"
        tone="info"
        title={t('seriesPlan.title')}
        detail={t('seriesPlan.openHint')}
        onPress={() => navigation.navigate('SeriesPlan', { shiftId: shift.id })}
      />
    </ListCard>
  );
  const empty =
    status === 'open' ? (
      <NoResponsesView shiftId={shift.id} />
    ) : (
      <UnavailableView title={t('responses.closedEmptyTitle')} message={t('responses.closedEmptyMessage')} />
    );
  return (
    <VirtualList
      items={buildItems(rankCandidates(responses, shift))}
      renderItem={renderItem}
      query={query}
      header={planRow}
      empty={empty}
    />
  );
}
