import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { useAccountQuery } from '../../hooks/account.js';
import { useFileCleanup } from '../../hooks/files.js';
import { useCacheEviction } from '../../hooks/useCacheEviction.js';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { useUserId } from '../../providers/SessionProvider.js';
import { AccountLoadingScreen } from './AccountLoadingScreen.js';
import { RootNavigator } from './RootNavigator.js';
import { ROUTES } from './routes.js';

/** The one guard on account status: a route that the account may not open is not in the navigator at all. */
export function AccountGuard() {
  const { scheme } = useAppearance();
  const isSignedIn = useUserId() !== null;
  const accountQuery = useAccountQuery();
  const account = accountQuery.data ?? null;
  const routes = useMemo(() => ROUTES.filter((route) => route.access(account)), [account]);
  useHideSplashScreen();
  useCacheEviction(account);
  useFileCleanup(account);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {isSignedIn && account === null ? (
        <AccountLoadingScreen accountQuery={accountQuery} />
      ) : (
        <RootNavigator key={account?.status} routes={routes} />
      )}
    </>
  );
}
