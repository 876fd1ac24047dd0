import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FIXED_CELL_FONT_SCALE, SPACE } from '../../lib/design/dimensions.js';
import { CheckMark } from './CheckMark.js';
import { Column, Row } from './Flex.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useOnlineGuard } from './useOnlineGuard.js';

/**
 * A row with an `icon` tile or a `leading` element, up to three lines of text and a `trailing` element.
 * With `onPress` it shows a chevron, or a check mark if `isChecked` is set. `action` is a separate control.
 */
export function ListRow({
  icon,
  tone,
  leading,
  overline,
  title,
  detail,
  detailLineCount,
  trailing,
  action,
  isChecked,
  onPress,
  requiresNetwork = false,
  dimsOffline = true,
  ...touchableProps
}) {
  const guard = useOnlineGuard(onPress, requiresNetwork);
  const isCheckable = isChecked !== undefined;
  const hasChevron = Boolean(onPress) && !isCheckable && !trailing && !action;
  // Beside large text, `trailing` would leave the title no room, so it moves below it.
  const isLargeText = useWindowDimensions().fontScale > FIXED_CELL_FONT_SCALE;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fills style={styles.texts}>
        {Boolean(overline) && <Text variant="overline">{overline}</Text>}
        <Text variant="rowTitle">{title}</Text>
        {Boolean(detail) && (
          <Text variant="detail" numberOfLines={detailLineCount}>
            {detail}
          </Text>
        )}
        {isLargeText && <Row>{trailing}</Row>}
      </Column>
      {!isLargeText && trailing}
      {isCheckable && <CheckMark isChecked={isChecked} />}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );

  return (
    <Row gap="md">
      {onPress ? (
        <Touchable
          role={isCheckable ? 'checkbox' : 'button'}
          aria-checked={isChecked}
          aria-disabled={guard.isBlocked}
          onPress={() => guard.onPress()}
          style={[styles.row, guard.isBlocked && dimsOffline && styles.blocked]}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 11 },
  texts: { gap: 2 },
  blocked: { opacity: 0.5 },
});
