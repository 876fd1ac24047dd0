import account from './account.json' with { type: 'json' };
import agenda from './agenda.json' with { type: 'json' };
import auth from './auth.json' with { type: 'json' };
import chats from './chats.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import coordinator from './coordinator.json' with { type: 'json' };
import documents from './documents.json' with { type: 'json' };
import inbox from './inbox.json' with { type: 'json' };
import invites from './invites.json' with { type: 'json' };
import invoices from './invoices.json' with { type: 'json' };
import matching from './matching.json' with { type: 'json' };
import matchingErrors from './matchingErrors.json' with { type: 'json' };
import myShifts from './myShifts.json' with { type: 'json' };
import organisation from './organisation.json' with { type: 'json' };
import posting from './posting.json' with { type: 'json' };
import profile from './profile.json' with { type: 'json' };
import reregistration from './reregistration.json' with { type: 'json' };
import roster from './roster.json' with { type: 'json' };
import rosterEditor from './rosterEditor.json' with { type: 'json' };
import rosterErrors from './rosterErrors.json' with { type: 'json' };
import search from './search.json' with { type: 'json' };
import shifts from './shifts.json' with { type: 'json' };
import verifier from './verifier.json' with { type: 'json' };

export const DUTCH_BUNDLES = [
  account,
  agenda,
  auth,
  chats,
  common,
  coordinator,
  documents,
  inbox,
  invites,
  invoices,
  matching,
  matchingErrors,
  myShifts,
  organisation,
  posting,
  profile,
  reregistration,
  roster,
  rosterEditor,
  rosterErrors,
  search,
  shifts,
  verifier,
];
