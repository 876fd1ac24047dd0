import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const SEARCH = { userId: 'vera', path: 'verifier/accounts' };
const REVIEW = { userId: 'vera', path: 'verifier/accounts/tim' };

defineScene('VerifierQueue', { userId: 'vera', path: 'verifier', expectedText: 'Langst wachtend eerst' });
defineScene('AccountSearch', { ...SEARCH, expectedText: 'Bram Willems' });
defineScene('AccountSearch-empty', {
  ...SEARCH,
  prepare: (page) => page.getByLabel('Naam, e-mail of BIG-nummer').fill('Zwartjes'),
  expectedText: 'Geen account gevonden',
});
defineScene('AccountReview', {
  ...REVIEW,
  prepare: (page) => page.getByLabel('Bewijs vergroten').locator('img').waitFor({ state: 'attached' }),
  expectedText: 'Account beoordelen',
});
defineScene('AccountReview-suspended', {
  ...REVIEW,
  path: 'verifier/accounts/bram',
  expectedText: 'Schorsing opheffen',
});
defineScene('DecisionSheet', {
  ...REVIEW,
  prepare: (page) => clickButton(page, 'Goedkeuren'),
  expectedText: 'Tim goedkeuren?',
});
defineScene('DecisionSheet-reject', {
  ...REVIEW,
  prepare: async (page) => {
    await clickButton(page, 'Afwijzen');
    await clickControl(page, 'radio', 'Onleesbaar');
  },
  expectedText: 'Tim afwijzen?',
});
defineScene('DecisionSheet-suspend', {
  ...REVIEW,
  path: 'verifier/accounts/pieter',
  prepare: (page) => clickButton(page, 'Schorsen'),
  expectedText: 'Pieter is coördinator van',
});
defineScene('CorrectAccountSheet', {
  ...REVIEW,
  prepare: (page) => clickButton(page, 'Gegevens corrigeren'),
  expectedText: 'De wijziging geldt overal',
});
