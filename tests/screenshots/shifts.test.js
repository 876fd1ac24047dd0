import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const MATCHED_SCENE = { userId: 'sanne', path: 'shifts/nights-0' };
const RESPONDED_SCENE = { userId: 'youssef', path: 'shifts/single-0' };

defineScene('ShiftDetail', { userId: 'noor', path: 'shifts/holiday-0', expectedText: 'Past in je agenda' });
defineScene('ShiftDetail-poster', { userId: 'marieke', path: 'shifts/holiday-0', expectedText: 'Reeks toewijzen' });
defineScene('ShiftDetail-filled', { userId: 'marieke', path: 'shifts/filled-0', expectedText: 'Bellen' });
defineScene('ShiftDetail-matched', { ...MATCHED_SCENE, expectedText: 'Bellen' });
defineScene('ShiftDetail-responded', { ...RESPONDED_SCENE, expectedText: 'gereageerd voor 08:00–13:00' });
defineScene('ShiftDetail-unavailable', {
  userId: 'eva',
  path: 'shifts/filled-0',
  expectedText: 'niet meer beschikbaar',
});
defineScene('RespondSheet', {
  userId: 'eva',
  path: 'shifts/holiday-0?respondTo=holiday-0,holiday-3,holiday-5,holiday-8',
  prepare: (page) => clickControl(page, 'tab', 'Gedeeltelijk'),
  expectedText: 'Op 4 diensten reageren',
});
defineScene('WithdrawSheet', {
  ...RESPONDED_SCENE,
  prepare: (page) => clickButton(page, 'Reactie intrekken'),
  expectedText: 'Reactie intrekken?',
});
defineScene('UndoMatchSheet', {
  ...MATCHED_SCENE,
  prepare: (page) => clickButton(page, 'Ik kan toch niet'),
  expectedText: 'Kun je toch niet?',
});
