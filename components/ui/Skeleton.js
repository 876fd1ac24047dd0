import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CENTERED_CONTENT_STYLE, CONTROL_HEIGHT, CORNER_RADIUS, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Card } from './Card.js';
import { Column, Row } from './Flex.js';
import { ListCard } from './ListCard.js';

/** One placeholder shape. */
export function Skeleton({ width = '100%', height = 14, borderRadius = CORNER_RADIUS.card }) {
  const { colors } = useAppearance();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.secondaryBackground }} />;
}

/** Placeholders in the shape of striped cards. */
export function SkeletonCards({ count = 4 }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} gap="sm">
      <Row justify="space-between">
        <Skeleton width="55%" height={16} />
        <Skeleton width="22%" height={16} />
      </Row>
      <Skeleton width="40%" />
      <Skeleton width={80} height={24} />
    </Card>
  ));
}

/** A placeholder in the shape of a `ListCard`. */
export function SkeletonRows({ count = 5 }) {
  return (
    <ListCard>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={36} height={36} borderRadius={CORNER_RADIUS.tile} />
          <Column gap="sm" fills>
            <Skeleton width="60%" />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

/** Placeholders in the shape of labelled form fields. */
export function SkeletonFields({ count = 4 }) {
  return Array.from({ length: count }, (_, index) => (
    <Column key={index} gap="sm">
      <Skeleton width="30%" />
      <Skeleton height={CONTROL_HEIGHT} borderRadius={CORNER_RADIUS.control} />
    </Column>
  ));
}

/** Lays placeholders out as a screen's content, and announces them as loading. */
export function SkeletonContent({ children }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 62 },
  content: {
    ...CENTERED_CONTENT_STYLE,
    flex: 1,
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    overflow: 'hidden',
  },
});
