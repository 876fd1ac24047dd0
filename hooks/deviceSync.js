// Keeps what the server knows about this phone current: its push token and its language.
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { releasePushToken, setPushToken } from '../lib/api/push.js';
import { useLanguage } from '../providers/LanguageProvider.js';
import { useStoredState } from '../providers/useStoredState.js';
import { useUpdateAccount } from './account.js';
import { usePushState } from './push.js';
import { useIsOnline } from './useIsOnline.js';
import { useWriteMutation } from './useWriteMutation.js';

/**
 * Calls `synchronise` when `localValue` changes, on reconnecting and on return to the foreground, which also
 * retries a failure. A change on the server does not call it, or two phones would overwrite each other forever.
 */
function useSyncEffect(localValue, synchronise) {
  const isOnline = useIsOnline();
  const runSync = useEffectEvent(synchronise);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    runSync();
    return focusManager.subscribe((isFocused) => isFocused && runSync());
  }, [isOnline, localValue]);
}

/**
 * Assigns this phone's token to `account`, and releases it once `account` is null. The registration is stored on
 * the phone, so that a sign-out without a network is followed by the release as soon as there is one.
 */
export function usePushTokenSync(account) {
  const token = usePushState()?.token;
  const [registrationJson, storeRegistrationJson] = useStoredState('pushRegistration');
  const setToken = useWriteMutation({ write: setPushToken });
  const releaseToken = useWriteMutation({ write: releasePushToken });

  useSyncEffect(token, () => {
    if (!account || !token) {
      return;
    }
    storeRegistrationJson(JSON.stringify({ userId: account.id, token }));
    if (account.pushToken !== token) {
      setToken.mutate({ token });
    }
  });

  useSyncEffect(registrationJson, () => {
    if (!account && registrationJson) {
      releaseToken.mutate(JSON.parse(registrationJson), { onSuccess: () => storeRegistrationJson(null) });
    }
  });
}

/** The server writes pushes and PDFs in `account.locale`. */
export function useLocaleSync(account) {
  const { language } = useLanguage();
  const updateAccount = useUpdateAccount();

  useSyncEffect(language, () => {
    if (account.locale !== language) {
      updateAccount.mutate({ changes: { locale: language } });
    }
  });
}
