const REGULAR = 'Inter-Regular';
const SEMI_BOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';
const EXTRA_BOLD = 'Inter-ExtraBold';

export const TEXT_STYLES = {
  display: { fontFamily: EXTRA_BOLD, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  figure: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: EXTRA_BOLD, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  rowTitle: { fontFamily: BOLD, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  lead: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  // No line height: iOS misaligns single-line text inputs that have one.
  input: { fontFamily: REGULAR, fontSize: 16 },
  code: { fontFamily: EXTRA_BOLD, fontSize: 24, letterSpacing: 4, minHeight: 56 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: BOLD, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  badge: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 14 },
};
