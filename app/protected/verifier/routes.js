import { ACCESS } from '../../../functions/domain/access.js';
import { AccountReviewScreen } from './AccountReviewScreen.js';
import { AccountSearchScreen } from './AccountSearchScreen.js';
import { VerifierQueueScreen } from './VerifierQueueScreen.js';

export const VERIFIER_ROUTES = [
  { name: 'VerifierQueue', component: VerifierQueueScreen, access: ACCESS.verifier, path: 'verifier' },
  { name: 'AccountSearch', component: AccountSearchScreen, access: ACCESS.verifier, path: 'verifier/accounts' },
  { name: 'AccountReview', component: AccountReviewScreen, access: ACCESS.verifier, path: 'verifier/accounts/:userId' },
];
