import { FieldFrame, useFieldBoxStyle } from './FieldFrame.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A field that shows `valueText` and opens a picker when pressed. */
export function SelectField({ label, valueText, placeholder, icon, error, hint, fills, onPress }) {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error) });
  const text = valueText || placeholder;
  return (
    <FieldFrame label={label} error={error} hint={hint} fills={fills}>
      <Touchable aria-label={`${label}, ${text}`} onPress={onPress} style={boxStyle}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <Text variant="input" color={valueText ? 'text' : 'secondaryText'}>
          {text}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}
