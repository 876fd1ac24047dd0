export { matchResponse } from './matchResponse.js';
export { respondToShifts } from './respondToShifts.js';
