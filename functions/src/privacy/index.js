export { deleteAccount } from './deleteAccount.js';
export { exportAccountData } from './exportAccountData.js';
export { finishAccountDeletions } from './finishAccountDeletions.js';
