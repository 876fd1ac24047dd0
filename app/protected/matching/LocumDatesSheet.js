import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipGroup, InlineAlert, ListCard, ListRow, Sheet } from '../../../components/ui/index.js';
import { removeDuplicates, toggleItem } from '../../../functions/domain/arrays.js';
import { formatDateTitle, formatTimeRange } from '../../../lib/format/dates.js';
import { getFirstName, joinDetails } from '../../../lib/format/text.js';

/** Chooses which of the shifts that `locum` responded to they get. `onApply` receives the response ids. */
export function LocumDatesSheet({ locum, plan, onApply, onOpenProfile, onClose }) {
  const { t } = useTranslation();
  const [chosenIds, setChosenIds] = useState(locum.planned.map((candidate) => candidate.id));
  const messages = removeDuplicates(locum.candidates.map((candidate) => candidate.message).filter(Boolean));
  const hasChanges = locum.candidates.some(
    (candidate) => chosenIds.includes(candidate.id) !== locum.planned.includes(candidate),
  );

  function applyChoice(responseIds) {
    onClose();
    onApply(responseIds);
  }

  function openProfile() {
    onClose();
    onOpenProfile();
  }

  function describeCandidate({ shiftId, coveredPeriod, hasFullCoverage }) {
    const holder = plan.find((planned) => planned.shiftId === shiftId && planned.userId !== locum.id);
    return joinDetails(
      hasFullCoverage ? t('coverage.full') : formatTimeRange(coveredPeriod),
      holder && t('seriesPlan.takenBy', { name: getFirstName(holder.userName) }),
    );
  }

  return (
    <Sheet
      overline={joinDetails(locum.name, locum.candidates[0].userPlaceName)}
      title={t('seriesPlan.datesTitle', { name: getFirstName(locum.name) })}
      actions={<Button label={t('common.done')} onPress={hasChanges ? () => applyChoice(chosenIds) : onClose} fills />}
      hasChanges={hasChanges}
      onClose={onClose}
    >
      <ChipGroup>
        {locum.planned.length < locum.candidates.length && (
          <Chip
            icon="check"
            label={t('seriesPlan.selectAll')}
            onPress={() => applyChoice(locum.candidates.map((candidate) => candidate.id))}
          />
        )}
        {locum.planned.length > 0 && (
          <Chip icon="user-x" label={t('seriesPlan.leaveOut')} onPress={() => applyChoice([])} />
        )}
        <Chip icon="user" label={t('seriesPlan.viewProfile')} onPress={openProfile} />
      </ChipGroup>
      {messages.map((message) => (
        <InlineAlert key={message} icon="message-circle" message={message} />
      ))}
      <ListCard>
        {locum.candidates.map((candidate) => (
          <ListRow
            key={candidate.id}
            title={formatDateTitle(candidate.shift.date)}
            detail={describeCandidate(candidate)}
            isChecked={chosenIds.includes(candidate.id)}
            onPress={() => setChosenIds(toggleItem(chosenIds, candidate.id))}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
