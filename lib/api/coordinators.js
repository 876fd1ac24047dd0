import { callFunction } from './requests.js';

export async function fetchCoordinators(firebase, orgId) {
  const { coordinators } = await callFunction(firebase, 'listCoordinators', { orgId });
  return coordinators;
}

export function appointCoordinator(firebase, input) {
  return callFunction(firebase, 'appointCoordinator', input);
}
