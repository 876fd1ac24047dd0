import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, showErrorToast } from '../../../components/ui/index.js';
import { formatList } from '../../../lib/format/text.js';
import { openMapsApp } from '../../../lib/services/externalApps.js';

export function OrganisationFacts({ organisation: { address, postcode, place, posts, kvkNumber } }) {
  const { t } = useTranslation();
  const openRoute = () => openMapsApp({ address, placeName: place }).catch(showErrorToast);
  return (
    <ListCard>
      <ListRow
        icon="map-pin"
        overline={t('organisationFields.address')}
        title={address}
        detail={`${postcode} ${place}`}
        action={<Button variant="link" label={t('directory.route')} onPress={openRoute} />}
      />
      <ListRow icon="clipboard" overline={t('organisationFields.posts')} title={formatList(posts)} />
      <ListRow icon="hash" overline={t('organisationFields.kvkNumber')} title={kvkNumber} />
    </ListCard>
  );
}
