import { StackActions } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/index.js';
import { useOpenPath, usePendingPath } from '../../providers/LinkProvider.js';
import { useUserId } from '../../providers/SessionProvider.js';
import { useSheets } from '../../providers/SheetProvider.js';
import { resolvePath } from './resolvePath.js';
import { ROUTES } from './routes.js';

function navigateToTarget(navigationRef, { route, params }) {
  const currentRoute = navigationRef.getCurrentRoute();
  if (route.tab) {
    navigationRef.dispatch(StackActions.popTo('Home', { screen: route.name, params }));
  } else if (navigationRef.getRootState().routes[0].name === route.name) {
    navigationRef.dispatch(StackActions.popTo(route.name, params));
  } else if (hashKey([currentRoute.name, currentRoute.params]) !== hashKey([route.name, params])) {
    navigationRef.dispatch(StackActions.push(route.name, params));
  }
}

/** Opens the pending path among `routes`. A path that needs a sign-in waits for one. */
export function useLinkNavigation({ navigationRef, isReady, routes }) {
  const { t } = useTranslation();
  const pendingPath = usePendingPath();
  const openPath = useOpenPath();
  const isSignedOut = useUserId() === null;
  const { closeAllSheets } = useSheets();

  useEffect(() => {
    if (!isReady || pendingPath === null) {
      return;
    }
    const target = resolvePath(routes, pendingPath);
    if (!target && isSignedOut && resolvePath(ROUTES, pendingPath)) {
      navigationRef.navigate('SignIn');
      return;
    }
    openPath(null);
    if (target) {
      closeAllSheets();
      navigateToTarget(navigationRef, target);
    } else {
      showToast({ title: t('states.linkUnavailable'), icon: 'link' });
    }
  }, [isReady, pendingPath, routes, isSignedOut, navigationRef, openPath, closeAllSheets, t]);
}
