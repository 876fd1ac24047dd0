import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, Icon, Row, Text } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { CORNER_RADIUS, SPACE } from '../../../lib/design/dimensions.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';
import { useUserId } from '../../../providers/SessionProvider.js';

/** One message, under its `dayLabel` if it is the first of a day. `delivery` is stored, sending or failed. */
export const MessageRow = memo(function MessageRow({ message, dayLabel, delivery, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const isOwn = message.senderId === useUserId();
  const { time } = getWallClock(message.createdAt);
  const bubbleStyle = isOwn
    ? [styles.own, { backgroundColor: colors.brand, borderColor: colors.brand }]
    : [styles.received, { backgroundColor: colors.card, borderColor: colors.border }];

  return (
    <Column style={styles.row}>
      {dayLabel && (
        <Text variant="overline" align="center" style={styles.dayLabel}>
          {dayLabel}
        </Text>
      )}
      <View
        accessible
        aria-label={`${t(isOwn ? 'chats.you' : 'chats.received')}: ${message.text}, ${time}`}
        style={[styles.bubble, bubbleStyle]}
      >
        <Text variant="lead" color={isOwn ? 'onBrand' : 'text'} selectable>
          {message.text}
        </Text>
        <Text variant="caption" color={isOwn ? 'onBrand' : 'secondaryText'} align="right" isTabular>
          {delivery === 'sending' ? t('chats.sending') : time}
        </Text>
      </View>
      {delivery === 'failed' && (
        <Row justify="flex-end" wraps>
          <Icon name="alert-circle" size={15} color="danger" />
          <Text variant="label" color="danger" role="alert">
            {t('chats.failed')}
          </Text>
          <Button variant="link" label={t('common.retry')} onPress={() => onRetry(message)} requiresNetwork />
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  dayLabel: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.largeCard,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs },
});
