import { StyleSheet } from 'react-native';

import { Logo } from '../../components/Logo.js';
import { Column, Text } from '../../components/ui/index.js';
import { SPACE } from '../../lib/design/dimensions.js';

export function AuthHeading({ title, message }) {
  return (
    <Column gap="xl" style={styles.heading}>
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
