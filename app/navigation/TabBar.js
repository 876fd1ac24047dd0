import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBubble, Icon, Text, Touchable } from '../../components/ui/index.js';
import { CENTERED_CONTENT_STYLE, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';

const LABEL_FONT_SCALE = 1.15;

function useZeroCount() {
  return 0;
}

function TabButton({ name, icon, useBadgeCount = useZeroCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const count = useBadgeCount();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'brand' : 'secondaryText';

  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('common.labelWithCount', { label, count }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={23} color={color} />
        <CountBubble count={count} isAnchored />
      </View>
      <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A tab hides the bar with `navigation.setOptions({ isTabBarHidden: true })`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useAppearance();
  if (descriptors[state.routes[state.index].key].options.isTabBarHidden) {
    return null;
  }

  return (
    <View
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.buttons}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, useBadgeCount } = descriptors[key].options;
          return (
            <TabButton
              key={key}
              name={name}
              icon={icon}
              useBadgeCount={useBadgeCount}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  buttons: { ...CENTERED_CONTENT_STYLE, flexDirection: 'row' },
  button: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  icon: { width: 46, alignItems: 'center' },
});
