/** The board looks the same in the light and the dark scheme. */
export const BOARD_COLORS = {
  panel: '#0B1330',
  tile: '#222D57',
  divider: '#222D57',
  ownRow: '#1A2140',
  digit: '#FFD60A',
  text: '#FFFFFF',
  secondaryText: '#A9B4D6',
};

export const BOARD_STATUS_COLORS = {
  planned: BOARD_COLORS.secondaryText,
  next: BOARD_COLORS.digit,
  running: '#6EE7A0',
  done: BOARD_COLORS.secondaryText,
  vacant: '#FF9C8F',
};
