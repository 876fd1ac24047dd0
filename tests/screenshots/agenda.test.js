import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

defineScene('Agenda', { userId: 'sanne', path: 'agenda', expectedText: 'Je diensten in' });
defineScene('Agenda-empty', { userId: 'noor', path: 'agenda', expectedText: 'Geen diensten gepland' });
defineScene('Availability', {
  userId: 'sanne',
  path: 'availability',
  prepare: async (page) => {
    await clickButton(page, 'Volgende maand');
    await page
      .getByRole('button', { name: /^Week \d+/ })
      .nth(2)
      .click();
  },
  expectedText: '5 dagen opslaan',
});
defineScene('FindabilitySheet', {
  userId: 'noor',
  path: 'availability',
  prepare: (page) => clickButton(page, /Je bent niet vindbaar/),
  expectedText: 'Gevonden worden',
});
defineScene('AvailableLocums', { userId: 'marieke', path: 'shifts/holiday-0/locums', expectedText: 'Eva Mulder' });
defineScene('AvailableLocums-empty', {
  userId: 'ruben',
  path: 'shifts/amsterdam-0/locums',
  expectedText: 'Nog niemand beschikbaar',
});
