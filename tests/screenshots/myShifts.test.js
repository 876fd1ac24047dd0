import { defineScene } from '../support/scenes.js';

defineScene('MyShifts', { userId: 'marieke', path: 'my-shifts', expectedText: '3 reacties' });
defineScene('MyShifts-responded', { userId: 'sanne', path: 'my-shifts', expectedText: 'Toegewezen aan jou' });
