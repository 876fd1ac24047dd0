import auth from './auth.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import matching from './matching.json' with { type: 'json' };
import matchingErrors from './matchingErrors.json' with { type: 'json' };
import myShifts from './myShifts.json' with { type: 'json' };
import posting from './posting.json' with { type: 'json' };
import search from './search.json' with { type: 'json' };
import shifts from './shifts.json' with { type: 'json' };

export const ENGLISH_BUNDLES = [auth, common, matching, matchingErrors, myShifts, posting, search, shifts];
