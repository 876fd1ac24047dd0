import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, TextField } from '../../../components/ui/index.js';
import { findPlaceByPostcode } from '../../../functions/domain/places.js';

const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' };

export function OrganisationDetailFields({ form }) {
  const { t } = useTranslation();
  const addressRef = useRef(null);
  const postcodeRef = useRef(null);
  const kvkNumberRef = useRef(null);

  return (
    <>
      <TextField
        {...form.bindField('name')}
        {...NEXT_KEY_PROPS}
        label={t('organisationFields.name')}
        autoCapitalize="words"
        autoComplete="organization"
        onSubmitEditing={() => addressRef.current.focus()}
      />
      <TextField
        {...form.bindField('address')}
        {...NEXT_KEY_PROPS}
        ref={addressRef}
        label={t('organisationFields.address')}
        placeholder={t('organisationFields.addressPlaceholder')}
        autoCapitalize="words"
        autoComplete="street-address"
        onSubmitEditing={() => postcodeRef.current.focus()}
      />
      <Row gap="md" align="flex-start">
        <TextField
          {...form.bindField('postcode')}
          {...NEXT_KEY_PROPS}
          ref={postcodeRef}
          label={t('organisationFields.postcode')}
          hint={findPlaceByPostcode(form.values.postcode)?.placeName}
          autoCapitalize="characters"
          autoComplete="postal-code"
          autoCorrect={false}
          onSubmitEditing={() => kvkNumberRef.current.focus()}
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
