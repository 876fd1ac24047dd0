import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const RESPONSES_SCENE = { userId: 'marieke', path: 'shifts/single-0/responses' };
const PLAN_SCENE = { userId: 'marieke', path: 'shifts/holiday-0/plan' };

defineScene('Responses', { ...RESPONSES_SCENE, expectedText: 'eerder bij jou' });
defineScene('Responses-empty', {
  userId: 'marieke',
  path: 'shifts/saturday-0/responses',
  expectedText: 'Waarnemers zoeken',
});
defineScene('Responses-matched', { userId: 'marieke', path: 'shifts/filled-0/responses', expectedText: 'Bellen' });
defineScene('MatchSheet', {
  ...RESPONSES_SCENE,
  prepare: (page) => clickButton(page, 'Toewijzen aan Youssef El Amrani'),
  expectedText: 'Toewijzen aan Youssef?',
});
defineScene('SeriesPlan', { ...PLAN_SCENE, expectedText: 'Alle 10 dagen met 2 waarnemers' });
defineScene('SeriesPlan-edited', {
  ...PLAN_SCENE,
  prepare: async (page) => {
    await clickButton(page, /^Sanne Bakker,/);
    await clickButton(page, 'Weglaten');
  },
  expectedText: 'Jouw verdeling',
});
defineScene('LocumDatesSheet', {
  ...PLAN_SCENE,
  prepare: (page) => clickButton(page, /^Joost Hendriks,/),
  expectedText: 'Dagen voor Joost',
});
defineScene('Colleague', { userId: 'marieke', path: 'colleagues/sanne', expectedText: 'Bellen' });
