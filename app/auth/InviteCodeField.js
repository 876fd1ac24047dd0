import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';

import { Icon, TextField } from '../../components/ui/index.js';
import { formatInviteCode, INVITE_CODE_LENGTH, parseInviteCode } from '../../functions/domain/invites.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';

// Some Android keyboards ignore `autoCorrect` and repeat letters when the text is reformatted while typing.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** Takes a typed code or a pasted invite link. `value` is the bare code. */
export function InviteCodeField({ value, onChange, isChecking, isValid, ...fieldProps }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const validIcon = isValid && <Icon name="check-circle" size={22} color="success" />;

  return (
    <TextField
      label={t('landing.code')}
      hint={value.length < INVITE_CODE_LENGTH && t('landing.codeHint')}
      placeholder="____-____"
      textVariant="code"
      value={formatInviteCode(value)}
      onChange={(text) => onChange(parseInviteCode(text).slice(0, INVITE_CODE_LENGTH))}
      trailing={isChecking ? <ActivityIndicator color={colors.brand} aria-label={t('landing.checking')} /> : validIcon}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
