import { useTranslation } from 'react-i18next';

import { DateField, RoundButton, Row } from '../../../components/ui/index.js';

/** An optional expiry date: `value` is null for a document that does not expire. */
export function ExpiryField(fieldProps) {
  const { t } = useTranslation();
  return (
    <Row align="flex-end">
      <DateField
        label={t('documents.fields.expiresOn')}
        placeholder={t('documents.fields.noExpiry')}
        fills
        {...fieldProps}
      />
      {fieldProps.value !== null && (
        <RoundButton icon="x" label={t('documents.fields.clearExpiry')} onPress={() => fieldProps.onChange(null)} />
      )}
    </Row>
  );
}
