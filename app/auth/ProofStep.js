import { useTranslation } from 'react-i18next';

import { FileField } from '../../components/FileField.js';
import { RegisterNumberField } from '../../components/RegisterNumberField.js';

export function ProofStep({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <RegisterNumberField {...form.bindField('registerNumber')} />
      <FileField {...form.bindField('proof')} label={t('register.proof')} />
    </>
  );
}
