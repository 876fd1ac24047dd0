import { useEffect, useEffectEvent, useState } from 'react';

import { reregDraftSchema } from '../../../../functions/domain/schemas/reregistration.js';
import { useSaveReregDraft } from '../../../../hooks/reregistration.js';
import { useIsOnline } from '../../../../hooks/useIsOnline.js';

const AUTOSAVE_DELAY_MS = 500;

/** Saves `values` as a draft shortly after each valid change, and again when the connection returns. */
export function useDraftAutosave({ values, isStored }) {
  const isOnline = useIsOnline();
  const mutation = useSaveReregDraft();
  const [savedValues, setSavedValues] = useState(values);
  const hasUnsavedChanges = values !== savedValues;

  function saveDraft() {
    if (reregDraftSchema.isValidSync(values)) {
      mutation.mutate({ draft: reregDraftSchema.cast(values), isStored }, { onSuccess: () => setSavedValues(values) });
    }
  }

  const handleTimeout = useEffectEvent(saveDraft);
  useEffect(() => {
    if (values === savedValues || !isOnline) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [values, savedValues, isOnline]);

  return { hasUnsavedChanges, hasFailed: hasUnsavedChanges && mutation.error !== null, saveDraft };
}
