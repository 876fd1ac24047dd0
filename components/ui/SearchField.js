import { useTranslation } from 'react-i18next';

import { FieldButton, TextField } from './TextField.js';

export function SearchField({ placeholder, value, onChange, ...props }) {
  const { t } = useTranslation();
  const clearButton = <FieldButton icon="x" label={t('common.clear')} onPress={() => onChange('')} />;
  return (
    <TextField
      icon="search"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChange={onChange}
      autoCorrect={false}
      returnKeyType="search"
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}
