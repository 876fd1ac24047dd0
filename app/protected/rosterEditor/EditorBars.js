import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../../components/ui/index.js';
import { isDraftEntry, isOfferableVacancy, isVacantEntry } from '../../../functions/domain/rosterPlanning.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DeleteEntriesSheet, OfferVacanciesSheet, PublishEntriesSheet } from './BulkActionSheets.js';

/** The next step for the whole roster: publishing its drafts, then offering its vacancies. */
export function BacklogBar({ orgId, week, backlog: { drafts, vacancies }, isSaving }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const buttonProps = { isLoading: isSaving, requiresNetwork: true, fills: true };

  if (drafts.length > 0) {
    const vacantCount = drafts.filter(isVacantEntry).length;
    return (
      <ActionBar
        title={t('rosterEditor.draftCount', { count: drafts.length })}
        detail={vacantCount > 0 ? t('rosterEditor.vacantCount', { count: vacantCount }) : t('rosterEditor.allAssigned')}
      >
        <Button
          {...buttonProps}
          label={t('rosterEditor.publish')}
          onPress={() => openSheet(PublishEntriesSheet, { orgId, week, entries: drafts })}
        />
      </ActionBar>
    );
  }
  if (vacancies.length > 0) {
    return (
      <ActionBar
        title={t('rosterEditor.vacantCount', { count: vacancies.length })}
        detail={t('rosterEditor.notOffered')}
      >
        <Button
          {...buttonProps}
          label={t('rosterEditor.offerAll')}
          onPress={() => openSheet(OfferVacanciesSheet, { orgId, week, entries: vacancies })}
        />
      </ActionBar>
    );
  }
  return null;
}

/** The actions on the selected `entries`. Each applies to those that qualify for it. */
export function SelectedEntriesBar({ orgId, entries, now, onDone }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const drafts = entries.filter(isDraftEntry);
  const vacancies = entries.filter((entry) => isOfferableVacancy(entry, now));

  function getButtonProps(ActionSheet, qualifyingEntries) {
    return {
      onPress: () => openSheet(ActionSheet, { orgId, entries: qualifyingEntries, onDone }),
      isDisabled: qualifyingEntries.length === 0,
      requiresNetwork: true,
      fills: true,
    };
  }

  return (
    <ActionBar>
      <Button variant="danger" label={t('common.delete')} {...getButtonProps(DeleteEntriesSheet, entries)} />
      {vacancies.length > 0 && (
        <Button
          variant="tinted"
          label={t('rosterSelection.offer')}
          {...getButtonProps(OfferVacanciesSheet, vacancies)}
        />
      )}
      <Button label={t('rosterSelection.publish')} {...getButtonProps(PublishEntriesSheet, drafts)} />
    </ActionBar>
  );
}
