import { callFunction } from './requests.js';

export function setPushToken(firebase, { token }) {
  return callFunction(firebase, 'setPushToken', { token });
}

export function releasePushToken(firebase, { userId, token }) {
  return callFunction(firebase, 'releasePushToken', { userId, token });
}
