import { useState } from 'react';

import { generateId } from '../lib/api/requests.js';
import { useServices } from '../providers/ServicesProvider.js';

/** Returns one random id for a form's lifetime. Documents whose ids derive from it are stored once on a retry. */
export function useFormId() {
  const { firebase } = useServices();
  const [formId] = useState(() => generateId(firebase));
  return formId;
}
