import { useTranslation } from 'react-i18next';
import { useMaskedInputProps } from 'react-native-mask-input';

import { REGISTER_NUMBER_LENGTH } from '../functions/domain/users.js';
import { Text, TextField } from './ui/index.js';

const DIGIT_MASK = Array(REGISTER_NUMBER_LENGTH).fill(/\d/);

/** Takes the digits of a BIG register number, and drops the spaces or dots of a pasted one. */
export function RegisterNumberField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const maskedInput = useMaskedInputProps({ value, mask: DIGIT_MASK, onChangeText: (digits) => onChange(digits) });
  const digitCounter = (
    <Text variant="detail" isTabular aria-hidden>
      {`${maskedInput.value.length}/${REGISTER_NUMBER_LENGTH}`}
    </Text>
  );
  return (
    <TextField
      label={t('register.registerNumber')}
      icon="hash"
      inputMode="numeric"
      autoComplete="off"
      returnKeyType="done"
      value={maskedInput.value}
      onChange={maskedInput.onChangeText}
      trailing={digitCounter}
      {...fieldProps}
    />
  );
}
