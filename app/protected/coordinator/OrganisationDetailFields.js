import { useTranslation } from 'react-i18next';

import { Row, TextField } from '../../../components/ui/index.js';
import { findPlaceByPostcode } from '../../../functions/domain/places.js';
import { useNextField } from '../../../hooks/useNextField.js';

export function OrganisationDetailFields({ form }) {
  const { t } = useTranslation();
  const [addressRef, nameProps] = useNextField();
  const [postcodeRef, addressProps] = useNextField();
  const [kvkNumberRef, postcodeProps] = useNextField();

  return (
    <>
      <TextField
        {...form.bindField('name')}
        {...nameProps}
        label={t('organisationFields.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TextField
        {...form.bindField('address')}
        {...addressProps}
        ref={addressRef}
        label={t('organisationFields.address')}
        placeholder={t('organisationFields.addressPlaceholder')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <Row gap="md" align="flex-start">
        <TextField
          {...form.bindField('postcode')}
          {...postcodeProps}
          ref={postcodeRef}
          label={t('organisationFields.postcode')}
          hint={findPlaceByPostcode(form.values.postcode)?.placeName}
          autoCapitalize="characters"
          autoComplete="postal-code"
          autoCorrect={false}
          fills
        />
        <TextField
          {...form.bindField('kvkNumber')}
          ref={kvkNumberRef}
          label={t('organisationFields.kvkNumber')}
          inputMode="numeric"
          returnKeyType="done"
          fills
        />
      </Row>
    </>
  );
}
