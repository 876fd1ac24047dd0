import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/** Like `useState` for a string that survives restarts. It is undefined until read, and null when unset. */
export function useStoredState(storageKey) {
  const [value, setValue] = useState(undefined);

  useEffect(() => {
    // A value that was set while the read was under way is newer than the stored one.
    const applyStoredValue = (storedValue) => setValue((current) => (current === undefined ? storedValue : current));
    AsyncStorage.getItem(storageKey).then(applyStoredValue, () => applyStoredValue(null));
  }, [storageKey]);

  const storeValue = useCallback(
    (nextValue) => {
      setValue(nextValue);
      return nextValue === null ? AsyncStorage.removeItem(storageKey) : AsyncStorage.setItem(storageKey, nextValue);
    },
    [storageKey],
  );

  return [value, storeValue];
}
