import { StyleSheet, useWindowDimensions } from 'react-native';

import { Logo } from '../../components/Logo.js';
import { Column, Text } from '../../components/ui/index.js';
import { SPACE } from '../../lib/design/dimensions.js';

const COMPACT_WINDOW_HEIGHT = 740;

export function AuthHeading({ title, message }) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Column gap={isCompact ? 'md' : 'xl'} style={!isCompact && styles.heading}>
      <Logo />
      <Column gap="xs">
        <Text variant="overline">Dienstkring</Text>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text variant="lead" color="secondaryText">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.xxxl, paddingBottom: SPACE.md },
});
