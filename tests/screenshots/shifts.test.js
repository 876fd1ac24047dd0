import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

defineScene('ShiftDetail', { userId: 'eva', path: 'shifts/holiday-0', expectedText: 'Reageren' });
defineScene('ShiftDetail-unavailable', {
  userId: 'eva',
  path: 'shifts/filled-0',
  expectedText: 'niet meer beschikbaar',
});
defineScene('RespondSheet', {
  userId: 'eva',
  path: 'shifts/holiday-0',
  prepare: async (page) => {
    await clickButton(page, 'Reageren');
    await clickControl(page, 'tab', 'Gedeeltelijk');
  },
  expectedText: 'Wanneer kun je?',
});
