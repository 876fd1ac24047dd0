import { useEffect, useRef } from 'react';

import { useServices } from '../providers/ServicesProvider.js';
import { useWriteMutation } from './useWriteMutation.js';

/**
 * `mutate(input)` opens the share sheet with the `{ name, mime, base64 }` that `fetchFile(firebase, input)` returns.
 * A file that arrives after the caller has unmounted, as it does on sign-out, is never written to the phone.
 */
export function useShareFile(fetchFile) {
  const { fileService } = useServices();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useWriteMutation({
    write: async (firebase, input) => {
      const file = await fetchFile(firebase, input);
      if (isMountedRef.current) {
        await fileService.shareFile(file);
      }
    },
  });
}
