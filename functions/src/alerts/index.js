export { onShiftCreated } from './onShiftCreated.js';
export { releasePushToken } from './releasePushToken.js';
export { sendAlertDigests } from './sendAlertDigests.js';
export { sendReminders } from './sendReminders.js';
export { setPushToken } from './setPushToken.js';
