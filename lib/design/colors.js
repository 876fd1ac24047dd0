function createTone(textColor, backgroundColor, borderColor) {
  return { textColor, backgroundColor, borderColor };
}

/** Appends an alpha channel to a six-digit hex colour. */
export function applyOpacity(hexColor, opacity) {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const SCHEME_INDEPENDENT_COLORS = {
  unread: '#D92D20',
  chosen: '#15803D',
  chosenPartial: '#B45309',
  onSolid: '#FFFFFF',
};

const LIGHT_PALETTE = {
  colors: {
    ...SCHEME_INDEPENDENT_COLORS,
    background: '#F6F8FB',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    secondaryBackground: '#E9EEF5',
    border: '#D9E0EA',
    text: '#121C2D',
    secondaryText: '#566376',
    brand: '#1F45C9',
    onBrand: '#FFFFFF',
    brandTint: '#E4EAFD',
    backdrop: applyOpacity('#121C2D', 0.5),
  },
  tones: {
    brand: createTone('#1F45C9', '#E4EAFD', '#1F45C9'),
    success: createTone('#14532D', '#DCFCE7', '#16A34A'),
    warning: createTone('#713F12', '#FEF3C7', '#D97706'),
    danger: createTone('#991B1B', '#FEE2E2', '#DC2626'),
    neutral: createTone('#374151', '#EEF1F5', '#9CA3AF'),
    info: createTone('#1E3A8A', '#DBEAFE', '#2563EB'),
    evening: createTone('#7C2D12', '#FFEDD5', '#EA580C'),
    night: createTone('#581C87', '#F3E8FF', '#9333EA'),
    weekend: createTone('#134E4A', '#CCFBF1', '#0D9488'),
  },
};

const DARK_PALETTE = {
  colors: {
    ...SCHEME_INDEPENDENT_COLORS,
    background: '#07090E',
    card: '#12151D',
    raised: '#2A303D',
    secondaryBackground: '#1C212C',
    border: '#2A303D',
    text: '#F3F5F9',
    secondaryText: '#9DA7B8',
    brand: '#8FA9FF',
    onBrand: '#0B1330',
    brandTint: '#18224A',
    backdrop: applyOpacity('#000000', 0.7),
  },
  tones: {
    brand: createTone('#8FA9FF', '#18224A', '#8FA9FF'),
    success: createTone('#86EFAC', '#112A1B', '#22C55E'),
    warning: createTone('#FDE68A', '#33280C', '#F59E0B'),
    danger: createTone('#FCA5A5', '#3B1212', '#EF4444'),
    neutral: createTone('#D1D5DB', '#20242D', '#6B7280'),
    info: createTone('#93C5FD', '#14213D', '#3B82F6'),
    evening: createTone('#FDBA74', '#351A0C', '#F97316'),
    night: createTone('#D8B4FE', '#29143B', '#A855F7'),
    weekend: createTone('#5EEAD4', '#0B2B28', '#14B8A6'),
  },
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
