import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { NativeDateTimePicker } from './NativeDateTimePicker.js';

/** Returns the services that need a phone but no backend. */
export function createDeviceServices() {
  return {
    inputComponents: { DateTimePicker: NativeDateTimePicker, SheetTextInput: BottomSheetTextInput },
  };
}
