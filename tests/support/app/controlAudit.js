import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { listControlViolations } from '../accessibility.js';

/** A `Pressable` renders a host view with `onClick`, and a pressable `Text` keeps its `onPress`. */
function isControl({ type, props }) {
  const isTextField = type === 'TextInput' && props.testID !== 'dateTimePicker';
  return isTextField || (typeof type === 'string' && Boolean(props.onClick ?? props.onPress));
}

function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

/** Jest has no layout, so the size is the least that the control's own style guarantees. */
function describeControl(element) {
  const { props } = element;
  const isTextInput = element.type === 'TextInput';
  const style = StyleSheet.flatten(props.style) ?? {};
  // A backdrop stretches between the edges of the screen.
  const stretchedLength = [style.top, style.right, style.bottom, style.left].every((edge) => edge === 0) ? Infinity : 0;
  const getLargestLength = (...lengths) => Math.max(stretchedLength, ...lengths.filter(Number.isFinite));
  return {
    role: isTextInput ? 'textbox' : props.role,
    label: props.accessibilityLabel ?? props['aria-label'] ?? getTextContent(element),
    testId: props.testID,
    width: getLargestLength(style.width, style.minWidth),
    height: getLargestLength(style.height, style.minHeight),
  };
}

/** Returns a message for each rendered control without a role, a label or a large enough target. */
export function listRenderedControlViolations() {
  return screen.UNSAFE_root.findAll(isControl).map(describeControl).flatMap(listControlViolations);
}
