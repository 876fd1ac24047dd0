export const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'];
export const MIN_CONTRAST_RATIO = 4.5;

const MIN_TARGET_SIZE = 44;
// The one exception: seven days and a week number fit at 44 points each only from a screen width of 390 points.
const MIN_CALENDAR_CELL_WIDTH = 34;

/** Returns a message for each of role, label and target size that a control lacks. */
export function listControlViolations({ role, label, testId, width, height }) {
  const minWidth = testId === 'calendar-cell' ? MIN_CALENDAR_CELL_WIDTH : MIN_TARGET_SIZE;
  return [
    !CONTROL_ROLES.includes(role) && `Control "${label}" has role=${role}`,
    !/[\p{L}\d]/u.test(label) && `A control with role=${role} has no label`,
    (width < minWidth || height < MIN_TARGET_SIZE) && `Control "${label}" has size=${width}x${height}`,
  ].filter(Boolean);
}

function getRelativeLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two colours, each given as `[red, green, blue]` from 0 to 255. */
export function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
