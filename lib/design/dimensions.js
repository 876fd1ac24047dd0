export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const CORNER_RADIUS = { tile: 10, control: 12, card: 14, largeCard: 18, sheet: 24, pill: 999 };

export const GUTTER = SPACE.lg;
export const CONTROL_HEIGHT = 48;
export const MIN_TARGET_SIZE = 44;
/** Seven days and a week number fit at 44 points each only from a screen width of 390 points. */
export const MIN_CALENDAR_CELL_WIDTH = 34;
const MAX_CONTENT_WIDTH = 640;

/** Caps text scaling inside cells of a fixed size, such as calendar days and avatars. */
export const FIXED_CELL_FONT_SCALE = 1.3;

export const CENTERED_CONTENT_STYLE = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };
