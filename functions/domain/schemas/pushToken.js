import { object } from 'yup';

import { createTextSchema, idSchema } from './fields.js';

// APNs and FCM tokens have under 300 characters, and Firestore can query a value of at most 1,500 bytes.
const MAX_TOKEN_LENGTH = 500;

export const setPushTokenSchema = object({ token: createTextSchema(MAX_TOKEN_LENGTH) });

export const releasePushTokenSchema = setPushTokenSchema.shape({ userId: idSchema });
