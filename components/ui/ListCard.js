import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { CARD_PADDING } from './Card.js';
import { Divider } from './Divider.js';

/** One row's slice of a card of rows. A `VirtualList` with `isJoined` draws a long card from these. */
export function ListCardItem({ isFirst, isLast, children }) {
  const { colors } = useAppearance();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.item, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: CORNER_RADIUS.card, borderTopRightRadius: CORNER_RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER_RADIUS.card,
    borderBottomRightRadius: CORNER_RADIUS.card,
  },
});
