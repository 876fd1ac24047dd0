import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const NEW_SHIFT_SCENE = { userId: 'marieke', path: 'new-shift' };

defineScene('NewShift', {
  ...NEW_SHIFT_SCENE,
  prepare: async (page) => {
    await clickButton(page, 'Volgende maand');
    for (const weekIndex of [2, 3]) {
      await page
        .getByRole('button', { name: /^Week \d+$/ })
        .nth(weekIndex)
        .click();
    }
  },
  expectedText: '10 diensten plaatsen',
});
for (const [sheetName, buttonName, expectedText] of [
  ['RepeatWeekdaySheet', 'Elke dinsdag', '4 dagen toevoegen'],
  ['LocationSheet', /Voorbeeldlaan/, 'Waar is de dienst?'],
  ['TermsSheet', /€ 85 per uur/, 'Tarief (optioneel)'],
]) {
  defineScene(sheetName, { ...NEW_SHIFT_SCENE, prepare: (page) => clickButton(page, buttonName), expectedText });
}
defineScene('NewShift-copy', { userId: 'marieke', path: 'new-shift?copyOf=saturday-0', expectedText: 'Kopie van' });
