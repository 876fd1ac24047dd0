import { ACCESS } from '../../../functions/domain/access.js';
import { NewEntriesScreen } from './NewEntriesScreen.js';
import { RosterEditorScreen } from './RosterEditorScreen.js';

export const ROSTER_EDITOR_ROUTES = [
  {
    name: 'RosterEditor',
    component: RosterEditorScreen,
    access: ACCESS.verified,
    path: 'organisations/:orgId/roster-editor',
  },
  {
    name: 'NewRosterEntries',
    component: NewEntriesScreen,
    access: ACCESS.verified,
    path: 'organisations/:orgId/roster-editor/new',
    isModal: true,
  },
];
