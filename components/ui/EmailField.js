import { useTranslation } from 'react-i18next';

import { TextField } from './TextField.js';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.email')}
      icon="mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
