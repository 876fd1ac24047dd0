import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '../../lib/design/dimensions.js';
import { Row } from './Flex.js';
import { Text } from './Text.js';

/** `children` is a count, badge or link at the end of the line. */
export function SectionTitle({ title, children }) {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Tall enough for a link's target; the margins take that height back out of the surrounding gaps.
  row: { minHeight: MIN_TARGET_SIZE, marginTop: -SPACE.xs, marginBottom: -SPACE.md },
});
