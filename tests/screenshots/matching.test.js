import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const RESPONSES_SCENE = { userId: 'marieke', path: 'shifts/single-0/responses' };

defineScene('Responses', { ...RESPONSES_SCENE, expectedText: 'Youssef El Amrani' });
defineScene('MatchSheet', {
  ...RESPONSES_SCENE,
  prepare: (page) => clickButton(page, 'Toewijzen aan Youssef El Amrani'),
  expectedText: 'Toewijzen aan Youssef?',
});
