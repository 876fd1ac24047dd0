import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CONTROL_HEIGHT, CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '../../lib/design/dimensions.js';
import { TEXT_STYLES } from '../../lib/design/textStyles.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { useServices } from '../../providers/ServicesProvider.js';
import { FieldFrame, useFieldBoxStyle } from './FieldFrame.js';
import { Icon } from './Icon.js';
import { InsideSheetContext } from './InsideSheetContext.js';
import { Touchable } from './Touchable.js';

/** An icon button at the end of a `TextField`, passed as its `trailing`. */
export function FieldButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="secondaryText" />
    </Touchable>
  );
}

/** Other props, `ref` included, go to the `TextInput`. Limits are validated, so that pasted text is never cut. */
export function TextField({
  label,
  value,
  onChange,
  onBlur,
  error,
  hint,
  icon,
  trailing,
  fills,
  isCompact = false,
  textVariant = 'input',
  accessibilityLabel = label,
  ...inputProps
}) {
  const { colors, scheme } = useAppearance();
  const { SheetTextInput } = useServices().inputComponents;
  const Input = useContext(InsideSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused });

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} fills={fills}>
      <View style={[boxStyle, isCompact && styles.compactBox]}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <Input
          aria-label={accessibilityLabel}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.brand}
          style={[
            styles.input,
            TEXT_STYLES[textVariant],
            inputProps.multiline && styles.multiline,
            isCompact && styles.compactInput,
            isCompact && !value && styles.emptyCompactInput,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, maxHeight: 160, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  compactBox: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.lg, borderRadius: CORNER_RADIUS.sheet },
  compactInput: { minHeight: MIN_TARGET_SIZE },
  emptyCompactInput: { height: MIN_TARGET_SIZE },
  button: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACE.md },
});
