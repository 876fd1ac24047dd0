import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../../components/ui/index.js';
import { DEFAULT_CRITERIA, hasRestrictions } from './criteria.js';

const WIDER_RADII_KM = [25, 50, 100];

/** `isNotified` is true when the criteria are saved with notifications on, which leaves nothing to save. */
export function SearchEmptyView({ criteria, hidesConflicts, isNotified, onChange, onShowConflicts, onEdit, onSave }) {
  const { t } = useTranslation();
  const { place, radiusKm, types } = criteria;
  const widerRadiusKm = WIDER_RADII_KM.find((candidate) => candidate > radiusKm);
  const subject = t(`search.emptySubjects.${types.length === 1 ? types[0] : 'any'}`);

  function clearRestrictions() {
    onChange({ ...DEFAULT_CRITERIA, place, radiusKm });
    onShowConflicts();
  }

  return (
    <EmptyView
      icon={hidesConflicts ? 'calendar' : 'map-pin'}
      title={hidesConflicts ? t('search.emptyAgendaTitle', { subject }) : t('search.emptyTitle', { subject, radiusKm })}
      message={isNotified ? t('search.emptyMessageNotified') : t('search.emptyMessage')}
    >
      {widerRadiusKm ? (
        <Button
          label={t('search.widen', { radiusKm: widerRadiusKm })}
          onPress={() => onChange({ ...criteria, radiusKm: widerRadiusKm })}
        />
      ) : (
        <Button label={t('search.editFilters')} onPress={onEdit} />
      )}
      {!isNotified && (
        <Button variant="secondary" icon="bell" label={t('savedFilters.save')} onPress={onSave} requiresNetwork />
      )}
      {(hidesConflicts || hasRestrictions(criteria)) && (
        <Button variant="link" label={t('search.clearFilters')} onPress={clearRestrictions} />
      )}
    </EmptyView>
  );
}
