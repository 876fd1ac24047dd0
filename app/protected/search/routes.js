import { ACCESS } from '../../../functions/domain/access.js';
import { SavedFiltersScreen } from './savedFilters/SavedFiltersScreen.js';
import { SearchScreen } from './SearchScreen.js';

export const SEARCH_ROUTES = [
  { name: 'Search', component: SearchScreen, access: ACCESS.verified, path: 'search', tab: { icon: 'search' } },
  { name: 'SavedFilters', component: SavedFiltersScreen, access: ACCESS.verified, path: 'saved-filters' },
];
