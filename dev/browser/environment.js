import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import { BrowserDateTimePicker } from './BrowserDateTimePicker.js';

/** The browser preview has stand-ins for what only a phone has. */
export function createEnvironment() {
  return {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
    deviceServices: {
      inputComponents: { DateTimePicker: BrowserDateTimePicker, SheetTextInput: TextInput },
    },
  };
}
