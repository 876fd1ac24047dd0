import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

defineScene('Search', { userId: 'sanne', path: 'search', expectedText: 'Huisartsen Vechtzicht' });
defineScene('Search-empty', { userId: 'noor', path: 'search', expectedText: 'Geen diensten binnen 25 km' });
defineScene('FilterSheet', {
  userId: 'sanne',
  path: 'search',
  prepare: (page) => clickButton(page, 'Filters'),
  expectedText: 'Diensten tonen',
});
