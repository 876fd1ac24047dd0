import { StyleSheet } from 'react-native';

import { Row } from './Flex.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function StepButton({ icon, label, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.button, !onPress && styles.disabled]}
    >
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

/** A title between a previous and a next arrow. An arrow without its handler is disabled. */
export function PeriodStepper({ title, previousLabel, nextLabel, onPrevious, onNext }) {
  return (
    <Row justify="space-between">
      <StepButton icon="chevron-left" label={previousLabel} onPress={onPrevious} />
      <Text variant="rowTitle" role="heading" aria-live="polite" align="center">
        {title}
      </Text>
      <StepButton icon="chevron-right" label={nextLabel} onPress={onNext} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.25 },
});
