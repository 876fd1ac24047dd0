import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import { createFakeCalendarService } from '../fakeCalendarService.js';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.js';
import { createBrowserFileService } from './browserFileService.js';

/** The browser preview has stand-ins for what only a phone has. */
export function createEnvironment() {
  return {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
    deviceServices: {
      calendarService: createFakeCalendarService(),
      fileService: createBrowserFileService(),
      inputComponents: { DateTimePicker: BrowserDateTimePicker, SheetTextInput: TextInput },
    },
  };
}
