import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../lib/design/dimensions.js';
import { formatError } from '../../lib/format/errors.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

const ICONS_BY_TONE = { success: 'check-circle', warning: 'alert-triangle', danger: 'alert-circle' };

/** A tinted message, with an optional link `Button` as `action`. */
export function InlineAlert({ message, tone = 'neutral', icon = ICONS_BY_TONE[tone] ?? 'info', action }) {
  const { backgroundColor } = useAppearance().tones[tone];
  return (
    <View style={[styles.alert, { backgroundColor }]}>
      <View style={styles.content}>
        <Icon name={icon} color={tone} />
        <Text variant="label" color={tone} role="alert" aria-live="polite">
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}

/** The translated cause of a failed request, or nothing when `error` is null. */
export function ErrorAlert({ error, action }) {
  const message = error && formatError(error);
  useAnnouncement(message);
  return message ? <InlineAlert tone="danger" message={message} action={action} /> : null;
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER_RADIUS.control,
  },
  content: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 10,
  },
});
