import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton, TextField } from './TextField.js';

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const toggle = (
    <FieldButton
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <TextField
      icon="lock"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
