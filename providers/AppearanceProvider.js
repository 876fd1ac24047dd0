import { createContext, useContext, useEffect, useMemo } from 'react';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'react-native';

import { PALETTES } from '../lib/design/colors.js';
import { useStoredState } from './useStoredState.js';

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferredScheme, setPreferredScheme] = useStoredState('preferredScheme');
  const scheme = preferredScheme ?? systemScheme;
  const appearance = useMemo(
    () => ({ ...PALETTES[scheme], scheme, preferredScheme, setPreferredScheme }),
    [scheme, preferredScheme, setPreferredScheme],
  );

  useEffect(() => {
    setBackgroundColorAsync(PALETTES[scheme].colors.background);
  }, [scheme]);

  return preferredScheme === undefined ? null : <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Returns `{ colors, tones, scheme, preferredScheme, setPreferredScheme }`. A null preference follows the phone. */
export function useAppearance() {
  return useContext(AppearanceContext);
}

/** Resolves a key of `colors`, or the name of a tone, to a foreground colour. A hex colour passes through. */
export function useForegroundColor(colorName) {
  const { colors, tones } = useAppearance();
  return colors[colorName] ?? tones[colorName]?.textColor ?? colorName;
}
