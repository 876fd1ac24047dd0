import { defineScene } from '../support/scenes.js';

defineScene('SignIn', { path: 'sign-in', expectedText: 'Welkom terug.' });
defineScene('ResetPassword', { path: 'reset-password', expectedText: 'Link versturen' });
