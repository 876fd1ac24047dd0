export { markThreadRead } from './markThreadRead.js';
export { onMessageCreated } from './onMessageCreated.js';
export { openThread } from './openThread.js';
