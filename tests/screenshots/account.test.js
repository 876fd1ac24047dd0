import { defineScene } from '../support/scenes.js';

defineScene('AwaitingVerification', { userId: 'tim', path: 'verification', expectedText: 'In behandeling' });
defineScene('AwaitingVerification-rejected', { userId: 'daan', path: 'verification', expectedText: 'Afgewezen' });
defineScene('Resubmit', { userId: 'daan', path: 'verification/resubmit', expectedText: 'Opnieuw indienen' });
defineScene('Suspended', { userId: 'bram', path: 'suspended', expectedText: 'Je account is geschorst' });
