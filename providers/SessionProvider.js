import { createContext, useContext, useEffect } from 'react';

import { watchSignedInUserId } from '../lib/api/session.js';
import { useServices } from './ServicesProvider.js';
import { useStoredState } from './useStoredState.js';

const UserIdContext = createContext(null);

/**
 * Provides the signed-in user's id, and remounts its children when that changes. The last id is stored because
 * Auth reports a restored session only after a request, and cached content must not wait for one.
 */
export function SessionProvider({ children }) {
  const { firebase } = useServices();
  const [userId, setUserId] = useStoredState('sessionUserId');

  useEffect(() => watchSignedInUserId(firebase, setUserId), [firebase, setUserId]);

  if (userId === undefined) {
    return null;
  }
  return (
    <UserIdContext key={userId} value={userId}>
      {children}
    </UserIdContext>
  );
}

/** Returns the signed-in user's id, or null. */
export function useUserId() {
  return useContext(UserIdContext);
}
