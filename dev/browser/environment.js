import { browserLocalPersistence } from 'firebase/auth';
import { AccessibilityInfo, TextInput } from 'react-native';

import { createFakeCalendarService } from '../fakeCalendarService.js';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.js';
import { createBrowserFileService } from './browserFileService.js';
import { RestartableRoot } from './RestartableRoot.js';

/** The browser preview has stand-ins for what only a phone has. */
export function createEnvironment() {
  // react-native-web lacks this method, which moves the focus of a screen reader.
  AccessibilityInfo.sendAccessibilityEvent = (element) => element.focus();
  return {
    Root: RestartableRoot,
    host: window.location.hostname,
    persistence: browserLocalPersistence,
    deviceServices: {
      calendarService: createFakeCalendarService(),
      fileService: createBrowserFileService(),
      inputComponents: { DateTimePicker: BrowserDateTimePicker, SheetTextInput: TextInput },
    },
  };
}
