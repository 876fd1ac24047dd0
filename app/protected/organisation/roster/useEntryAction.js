import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isCoordinatorMembership } from '../../../../functions/domain/organisations.js';
import { hasEnded } from '../../../../functions/domain/periods.js';
import { isVacantEntry } from '../../../../functions/domain/rosterPlanning.js';
import { useSheets } from '../../../../providers/SheetProvider.js';
import { TakeoverSheet } from './TakeoverSheet.js';

/** Returns `getAction(entry)`: what the member can do with a published entry, as `Button` props, or null. */
export function useEntryAction({ organisation, membership, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();

  function createLink(label, routeName, params) {
    return { label, onPress: () => navigation.navigate(routeName, params) };
  }

  return function getAction(entry) {
    const isOwn = entry.userId === membership.userId;
    const isActive = !hasEnded(entry, now);
    if (isActive && entry.isOffered) {
      return createLink(t('roster.actions.viewShift'), 'ShiftDetail', { shiftId: entry.shiftId });
    }
    if (isActive && isOwn) {
      return {
        label: t('roster.actions.offer'),
        onPress: () => openSheet(TakeoverSheet, { organisation, entry }),
        requiresNetwork: true,
      };
    }
    if (isActive && isVacantEntry(entry) && isCoordinatorMembership(membership)) {
      return createLink(t('roster.actions.assign'), 'RosterEditor', { orgId: organisation.id, date: entry.date });
    }
    if (!isOwn && !isVacantEntry(entry)) {
      return createLink(t('roster.actions.viewColleague'), 'Colleague', { userId: entry.userId });
    }
    return null;
  };
}
