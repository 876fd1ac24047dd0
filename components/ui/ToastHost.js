import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { CENTERED_CONTENT_STYLE, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Card } from './Card.js';
import { Column } from './Flex.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';

const SLIDE_ANIMATION = { type: 'timing', duration: 200 };
const NO_ANIMATION = { type: 'timing', duration: 0 };

function ToastCard({ isVisible, title, message, icon, tone, onPress }) {
  const { colors } = useAppearance();

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <View aria-hidden={!isVisible} style={styles.container}>
      <Card
        onPress={handlePress}
        style={[styles.card, { backgroundColor: colors.raised, boxShadow: `0 8px 24px -8px ${colors.backdrop}` }]}
      >
        <IconTile icon={icon} tone={tone} />
        <Column fills>
          <Text variant="strong">{title}</Text>
          {Boolean(message) && <Text variant="detail">{message}</Text>}
        </Column>
      </Card>
    </View>
  );
}

const TOAST_CONFIG = {
  card: ({ isVisible, props }) => (props.title ? <ToastCard isVisible={isVisible} {...props} /> : null),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : SLIDE_ANIMATION;
  return (
    <Toast animationConfig={animationConfig} type="card" config={TOAST_CONFIG} topOffset={insets.top + SPACE.xs} />
  );
}

const styles = StyleSheet.create({
  container: { ...CENTERED_CONTENT_STYLE, paddingHorizontal: GUTTER },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
});
