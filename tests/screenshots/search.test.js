import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const SEARCH = { userId: 'sanne', path: 'search' };
const SAVED_FILTERS = { userId: 'sanne', path: 'saved-filters' };

async function chooseFilterAction(page, name) {
  await clickButton(page, 'Meer acties voor Binnen 30 km van huis');
  await clickButton(page, name);
}

defineScene('Search', { ...SEARCH, expectedText: 'Huisartsen Vechtzicht' });
defineScene('Search-empty', { ...SEARCH, userId: 'noor', expectedText: 'Geen diensten binnen 25 km' });
defineScene('Search-fitsAgenda', {
  ...SEARCH,
  prepare: (page) => clickControl(page, 'checkbox', 'Past in mijn agenda'),
  expectedText: 'Past in mijn agenda',
});
defineScene('FilterSheet', {
  ...SEARCH,
  prepare: (page) => clickButton(page, 'Filters'),
  expectedText: 'Diensten tonen',
});
defineScene('SaveFilterSheet', {
  ...SEARCH,
  prepare: (page) => clickButton(page, 'Filter bewaren'),
  expectedText: 'Bij nieuw aanbod',
});
defineScene('SavedFilters', { ...SAVED_FILTERS, expectedText: 'Binnen 10 km van Amsterdam' });
defineScene('SavedFilters-empty', { ...SAVED_FILTERS, userId: 'noor', expectedText: 'Nog geen filters bewaard' });
defineScene('EditFilterSheet', {
  ...SAVED_FILTERS,
  prepare: (page) => chooseFilterAction(page, 'Filter wijzigen'),
  expectedText: 'Soort dienst',
});
defineScene('DeleteFilterSheet', {
  ...SAVED_FILTERS,
  prepare: (page) => chooseFilterAction(page, 'Filter verwijderen'),
  expectedText: 'Filter verwijderen?',
});
