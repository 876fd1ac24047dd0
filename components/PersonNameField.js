import { useTranslation } from 'react-i18next';

import { TextField } from './ui/index.js';

export function PersonNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('register.name')}
      hint={t('register.nameHint')}
      icon="user"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
