import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { createCalendarService } from './calendarService.js';
import { createFileService } from './files/fileService.js';
import { NativeDateTimePicker } from './NativeDateTimePicker.js';

/** Returns the services that need a phone but no backend. */
export function createDeviceServices() {
  return {
    calendarService: createCalendarService(),
    fileService: createFileService(),
    inputComponents: { DateTimePicker: NativeDateTimePicker, SheetTextInput: BottomSheetTextInput },
  };
}
