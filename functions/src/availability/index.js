export { inviteLocumToShifts } from './inviteLocumToShifts.js';
export { listAvailableLocums } from './listAvailableLocums.js';
