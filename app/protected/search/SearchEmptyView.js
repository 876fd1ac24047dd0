import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../../components/ui/index.js';
import { DEFAULT_CRITERIA, hasRestrictions } from './criteria.js';

const WIDER_RADII_KM = [25, 50, 100];

export function SearchEmptyView({ criteria, onChange, onEdit }) {
  const { t } = useTranslation();
  const { place, radiusKm, types } = criteria;
  const widerRadiusKm = WIDER_RADII_KM.find((candidate) => candidate > radiusKm);
  const subject = t(`search.emptySubjects.${types.length === 1 ? types[0] : 'any'}`);

  return (
    <EmptyView icon="map-pin" title={t('search.emptyTitle', { subject, radiusKm })} message={t('search.emptyMessage')}>
      {widerRadiusKm ? (
        <Button
          label={t('search.widen', { radiusKm: widerRadiusKm })}
          onPress={() => onChange({ ...criteria, radiusKm: widerRadiusKm })}
        />
      ) : (
        <Button label={t('search.editFilters')} onPress={onEdit} />
      )}
      {hasRestrictions(criteria) && (
        <Button
          variant="secondary"
          label={t('search.clearFilters')}
          onPress={() => onChange({ ...DEFAULT_CRITERIA, place, radiusKm })}
        />
      )}
    </EmptyView>
  );
}
