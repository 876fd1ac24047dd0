import { defineScene } from '../support/scenes.js';

defineScene('NewShift', { userId: 'marieke', path: 'new-shift', expectedText: 'Zoals je vorige dienst' });
