import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

export function useHideSplashScreen() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
}
