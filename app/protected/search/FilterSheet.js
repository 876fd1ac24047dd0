import { useTranslation } from 'react-i18next';

import { PlaceField } from '../../../components/PlaceField.js';
import { ShiftTypeChips } from '../../../components/ShiftTypeChips.js';
import { Button, Chip, ChipGroup, FieldFrame, Sheet, TextField } from '../../../components/ui/index.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { searchFilterSchema } from '../../../functions/domain/schemas/searchFilter.js';
import { useAccount } from '../../../hooks/account.js';
import { useForm } from '../../../hooks/useForm.js';
import { DEFAULT_CRITERIA, RADIUS_OPTIONS_KM } from './criteria.js';
import { DateRangeFields } from './DateRangeFields.js';

export function FilterSheet({ criteria, onApply, onClose }) {
  const { t } = useTranslation();
  const account = useAccount();

  function applyCriteria(nextCriteria) {
    onApply(nextCriteria);
    onClose();
  }

  const form = useForm({ initialValues: criteria, schema: searchFilterSchema, onSubmit: applyCriteria });
  const actions = (
    <>
      <Button variant="secondary" label={t('common.clear')} onPress={() => applyCriteria(DEFAULT_CRITERIA)} />
      <Button label={t('search.apply')} onPress={form.submitForm} fills />
    </>
  );

  return (
    <Sheet title={t('search.filters')} actions={actions} hasChanges={form.dirty} onClose={onClose}>
      <TextField
        {...form.bindField('nameText')}
        label={t('search.name')}
        icon="search"
        placeholder={t('search.namePlaceholder')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <PlaceField
        {...form.bindField('place')}
        label={t('places.label')}
        placeholder={t('search.homePlaceholder', { placeName: account.homePlace })}
      />
      <FieldFrame label={t('search.distance')}>
        <ChipGroup>
          {RADIUS_OPTIONS_KM.map((radiusKm) => (
            <Chip
              key={radiusKm}
              role="radio"
              label={`${radiusKm} km`}
              isSelected={form.values.radiusKm === radiusKm}
              onPress={() => form.setFieldValue('radiusKm', radiusKm)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FieldFrame label={t('search.type')}>
        <ShiftTypeChips
          role="checkbox"
          selectedTypes={form.values.types}
          onPress={(type) => form.setFieldValue('types', toggleItem(form.values.types, type))}
        />
      </FieldFrame>
      <DateRangeFields form={form} />
    </Sheet>
  );
}
