import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const LONG_PRESS_MS = 1000;
const POSTED_SCENE = { userId: 'marieke', path: 'my-shifts' };

async function selectAllShifts(page) {
  await clickButton(page, 'Selecteren');
  await clickButton(page, 'Alles');
}

defineScene('MyShifts', { ...POSTED_SCENE, expectedText: '3 reacties' });
defineScene('MyShifts-series', {
  ...POSTED_SCENE,
  prepare: (page) => clickButton(page, /Reeks van 10/),
  expectedText: 'Reeks toewijzen',
});
defineScene('MyShifts-selection', {
  ...POSTED_SCENE,
  prepare: async (page) => {
    await selectAllShifts(page);
    await clickControl(page, 'checkbox', /^Zaterdag/);
  },
  expectedText: 'overgeslagen',
});
defineScene('MyShifts-responded', { userId: 'sanne', path: 'my-shifts', expectedText: 'Toegewezen aan jou' });
defineScene('MyShifts-empty', { userId: 'noor', path: 'my-shifts?segment=posted', expectedText: 'Nog geen diensten' });
defineScene('EditShiftsSheet', {
  ...POSTED_SCENE,
  prepare: async (page) => {
    await selectAllShifts(page);
    await clickButton(page, /^\d+ wijzigen$/);
    await page.getByLabel('Tarief (optioneel)').fill('€ 95 per uur');
  },
  expectedText: 'Alleen wat je aanpast',
});
defineScene('CancelShiftsSheet', {
  ...POSTED_SCENE,
  prepare: async (page) => {
    await selectAllShifts(page);
    await clickButton(page, /^\d+ annuleren$/);
  },
  expectedText: 'rekenen op dit werk',
});
defineScene('MyShifts-longPress', {
  ...POSTED_SCENE,
  prepare: async (page) => {
    await clickButton(page, /Reeks van 10/);
    await page
      .getByRole('button', { name: /^Vr \d/ })
      .first()
      .click({ delay: LONG_PRESS_MS });
  },
  expectedText: '1 geselecteerd',
});
// Both shifts are skipped, so nothing is saved: one follows the roster, and the other would end before it starts.
defineScene('SkippedItemsSheet', {
  ...POSTED_SCENE,
  prepare: async (page) => {
    await clickButton(page, 'Selecteren');
    await clickControl(page, 'checkbox', /Spoedpost Rijnstreek/);
    await clickControl(page, 'checkbox', /^Zaterdag.*Zeist/);
    await clickButton(page, '2 wijzigen');
    await clickButton(page, /^Begin,/);
    await page.locator('input[type=time]').fill('19:00');
    await clickButton(page, 'Klaar');
    await clickButton(page, 'Opslaan');
  },
  expectedText: '2 diensten overgeslagen',
});
