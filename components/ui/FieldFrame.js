import { useContext, useEffect, useRef } from 'react';

import { CONTROL_HEIGHT, CORNER_RADIUS, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Column } from './Flex.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';
import { FieldRevealContext } from './useFieldReveal.js';

/** Puts a label above a control, and its error or hint below. `fills` takes an equal share of a row. */
export function FieldFrame({ label, error, hint, fills, children }) {
  const frameRef = useRef(null);
  const revealField = useContext(FieldRevealContext);
  useAnnouncement(error);

  useEffect(() => {
    if (error) {
      revealField?.(frameRef);
    }
  }, [error, revealField]);

  return (
    <Column ref={frameRef} collapsable={false} gap="xs" fills={fills}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text variant="label" color="danger" testID="field-error" role="alert">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="detail">{hint}</Text>}
    </Column>
  );
}

/** Returns the style of the bordered box that every input field draws. */
export function useFieldBoxStyle({ hasError, isFocused }) {
  const { colors, tones } = useAppearance();
  const validBorderColor = isFocused ? colors.brand : colors.border;
  const borderColor = hasError ? tones.danger.borderColor : validBorderColor;
  return {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.control,
    borderColor,
    backgroundColor: colors.card,
    boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined,
  };
}
