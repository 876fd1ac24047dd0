import { useTranslation } from 'react-i18next';

import { PrivacyNote } from '../../components/PrivacyNote.js';
import { Column, FieldFrame, Icon, ListCard, ListRow, Row, TextField } from '../../components/ui/index.js';
import { findPlaceByPostcode, startsWithPostcode } from '../../functions/domain/places.js';
import { GP_ROLES } from '../../functions/domain/users.js';
import { useNextField } from '../../hooks/useNextField.js';
import { formatReason } from '../../lib/format/errors.js';

const ICONS_BY_ROLE = { practice_holder: 'home', locum: 'briefcase' };

function RoleField({ value, error, onChange }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('register.role')} error={error}>
      <ListCard>
        {GP_ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            aria-label={t(`roles.${role}`)}
            icon={ICONS_BY_ROLE[role]}
            tone="info"
            title={t(`roles.${role}`)}
            detail={t(`register.roleDetails.${role}`)}
            isChecked={value === role}
            onPress={() => onChange(role)}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}

export function PracticeStep({ form, onDone }) {
  const { t } = useTranslation();
  const [houseNumberRef, postcodeProps] = useNextField();
  const place = findPlaceByPostcode(form.values.postcode);
  const isUnknownPostcode = place === null && startsWithPostcode(form.values.postcode);

  return (
    <>
      <RoleField {...form.bindField('role')} />
      <Column gap="md">
        <Row gap="md" align="flex-start">
          <TextField
            {...form.bindField('postcode')}
            {...postcodeProps}
            label={t('register.postcode')}
            error={isUnknownPostcode ? formatReason('PRACTICE_POSTCODE_UNKNOWN') : form.getFieldError('postcode')}
            trailing={place && <Icon name="check-circle" color="success" />}
            autoCapitalize="characters"
            autoComplete="postal-code"
            autoCorrect={false}
            fills
          />
          <TextField
            {...form.bindField('houseNumber')}
            ref={houseNumberRef}
            label={t('register.houseNumber')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={onDone}
            fills
          />
        </Row>
        {place && (
          <ListCard>
            <ListRow icon="map-pin" tone="success" title={place.placeName} detail={t('register.placeDetail')} />
          </ListCard>
        )}
        <PrivacyNote text={t('register.addressPrivacy')} />
      </Column>
    </>
  );
}
