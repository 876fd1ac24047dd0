import { useTranslation } from 'react-i18next';

import { PlaceField } from '../../../components/PlaceField.js';
import { RadiusField } from '../../../components/RadiusField.js';
import { ShiftTypeChips } from '../../../components/ShiftTypeChips.js';
import { FieldFrame, TextField } from '../../../components/ui/index.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { useAccount } from '../../../hooks/account.js';
import { DateRangeFields } from './DateRangeFields.js';

/** The fields of `searchFilterSchema`. */
export function FilterFields({ form }) {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <>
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
      <RadiusField {...form.bindField('radiusKm')} label={t('search.distance')} />
      <FieldFrame label={t('search.type')}>
        <ShiftTypeChips
          role="checkbox"
          selectedTypes={form.values.types}
          onPress={(type) => form.setFieldValue('types', toggleItem(form.values.types, type))}
        />
      </FieldFrame>
      <DateRangeFields form={form} />
    </>
  );
}
