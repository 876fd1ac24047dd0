import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, TextField } from '../../components/ui/index.js';
import { formatInviteCode, INVITE_CODE_LENGTH, parseInviteCode } from '../../functions/domain/invites.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';

/** Takes a typed code or a pasted invite link. `value` is the bare code. */
export function InviteCodeField({ value, onChange, isChecking, isValid, ...fieldProps }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const validIcon = isValid && <Icon name="check-circle" size={22} color="success" />;

  return (
    <TextField
      label={t('landing.code')}
      placeholder="XXXX-XXXX"
      textVariant="code"
      value={formatInviteCode(value)}
      onChange={(text) => onChange(parseInviteCode(text).slice(0, INVITE_CODE_LENGTH))}
      trailing={isChecking ? <ActivityIndicator color={colors.brand} aria-label={t('landing.checking')} /> : validIcon}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
