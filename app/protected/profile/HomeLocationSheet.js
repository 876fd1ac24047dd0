import { useTranslation } from 'react-i18next';

import { PlaceField } from '../../../components/PlaceField.js';
import { SaveSheet } from '../../../components/SaveSheet.js';
import { Text } from '../../../components/ui/index.js';
import { homeLocationSchema } from '../../../functions/domain/schemas/profile.js';
import { getHomePlace } from '../../../functions/domain/users.js';
import { useUpdateHomeLocation } from '../../../hooks/account.js';

export function HomeLocationSheet({ account, onClose }) {
  const { t } = useTranslation();
  const update = useUpdateHomeLocation();
  return (
    <SaveSheet
      title={t('profile.home.title')}
      savedMessage={t('profile.home.saved')}
      initialValues={{ place: getHomePlace(account) }}
      schema={homeLocationSchema}
      mutation={update}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text color="secondaryText">{t('profile.home.message')}</Text>
          <PlaceField {...form.bindField('place')} label={t('profile.home.label')} hint={t('profile.home.hint')} />
        </>
      )}
    </SaveSheet>
  );
}
