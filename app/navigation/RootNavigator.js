import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { useAppearance } from '../../providers/AppearanceProvider.js';
import { SheetProvider } from '../../providers/SheetProvider.js';
import { NotificationListeners } from '../protected/inbox/NotificationListeners.js';
import { HomeTabs } from './HomeTabs.js';
import { useLinkNavigation } from './useLinkNavigation.js';

const Stack = createNativeStackNavigator();

// Not `presentation: 'modal'`: on iOS a native modal covers the sheets and toasts of the root view.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' };

function RootStack({ navigationRef, isReady, routes }) {
  const tabRoutes = routes.filter((route) => route.tab);
  const stackRoutes = routes.filter((route) => !route.tab);
  useLinkNavigation({ navigationRef, isReady, routes });

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {tabRoutes.length > 0 && <Stack.Screen name="Home">{() => <HomeTabs routes={tabRoutes} />}</Stack.Screen>}
      {stackRoutes.map(({ name, component, isModal }) => (
        <Stack.Screen key={name} name={name} component={component} options={isModal ? MODAL_OPTIONS : undefined} />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator({ routes }) {
  const { colors, scheme } = useAppearance();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, ...colors } }),
    [colors, scheme],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <SheetProvider>
        <RootStack navigationRef={navigationRef} isReady={isReady} routes={routes} />
      </SheetProvider>
      <NotificationListeners navigationRef={navigationRef} />
    </NavigationContainer>
  );
}
