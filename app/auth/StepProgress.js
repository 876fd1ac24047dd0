import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/ui/index.js';
import { CORNER_RADIUS } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';

/** One bar for each step. It is decorative, because the header states the step in words. */
export function StepProgress({ stepIndex, stepCount }) {
  const { colors } = useAppearance();
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor: index <= stepIndex ? colors.brand : colors.border }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 4, borderRadius: CORNER_RADIUS.pill },
});
