import { createFunctions } from './src/createFunctions.js';
import { createPushSender } from './src/infrastructure/pushSender.js';

export const { matchResponse, respondToShifts } = createFunctions({
  pushSender: createPushSender({
    endpointUrl: process.env.PUSH_ENDPOINT_URL,
    secret: process.env.PUSH_ENDPOINT_SECRET,
  }),
});
