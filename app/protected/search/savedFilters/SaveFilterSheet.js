import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, InlineAlert, ListCard, Sheet, SubmitButton } from '../../../../components/ui/index.js';
import { FilterSummary } from './FilterSummary.js';
import { NotifySwitch } from './NotifySwitch.js';
import { useSavedFilterForm } from './useSavedFilterForm.js';

/** Saves the criteria that Search is showing. */
export function SaveFilterSheet({ criteria, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, mutation } = useSavedFilterForm({ initialValues: { ...criteria, notify: true }, onSaved: onClose });
  const nameError = form.getFieldError('nameText');

  function openSavedFilters() {
    onClose();
    navigation.navigate('SavedFilters');
  }

  const actions =
    mutation.error?.details?.reason === 'TOO_MANY_FILTERS' ? (
      <Button label={t('savedFilters.manage')} onPress={openSavedFilters} fills />
    ) : (
      <SubmitButton label={t('savedFilters.confirmSave')} mutation={mutation} onPress={form.submitForm} />
    );

  return (
    <Sheet title={t('savedFilters.save')} error={mutation.error} actions={actions} onClose={onClose}>
      <Card>
        <FilterSummary criteria={criteria} />
      </Card>
      {nameError && <InlineAlert tone="danger" message={`${t('search.name')}: ${nameError}`} />}
      <ListCard>
        <NotifySwitch value={form.values.notify} onChange={(notify) => form.setFieldValue('notify', notify)} />
      </ListCard>
    </Sheet>
  );
}
