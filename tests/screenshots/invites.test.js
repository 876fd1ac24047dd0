import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const INVITES = { userId: 'marieke', path: 'invites' };

function openInvite(page) {
  return clickButton(page, /fleur@example.com/);
}

defineScene('Invites', { ...INVITES, expectedText: 'Eerder' });
defineScene('Invites-empty', { ...INVITES, userId: 'noor', expectedText: 'Haal een collega in de kring' });
defineScene('NewInviteSheet', {
  ...INVITES,
  prepare: (page) => clickButton(page, 'Collega uitnodigen'),
  expectedText: 'Uitnodiging maken',
});
defineScene('InviteSheet', { ...INVITES, prepare: openInvite, expectedText: 'Klaar om te delen' });
defineScene('RevokeInviteSheet', {
  ...INVITES,
  prepare: async (page) => {
    await openInvite(page);
    await clickButton(page, 'Intrekken');
  },
  expectedText: 'Uitnodiging intrekken?',
});
