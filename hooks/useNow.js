import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getToday, MINUTE_MS } from '../functions/domain/amsterdamTime.js';

/** Returns the current instant, refreshed on every minute boundary and on return to the foreground. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const refreshNow = () => setNow(Date.now());
    const timer = setTimeout(refreshNow, MINUTE_MS - (now % MINUTE_MS));
    const unsubscribe = focusManager.subscribe(refreshNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [now]);

  return now;
}

export function useToday() {
  return getToday(useNow());
}
