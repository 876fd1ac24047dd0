import { defineScene } from '../support/scenes.js';

defineScene('Inbox', { userId: 'sanne', path: 'inbox', expectedText: 'Nieuwe nachtdienst in Amersfoort' });
defineScene('Inbox-empty', { userId: 'noor', path: 'inbox', expectedText: 'Nog geen meldingen' });
defineScene('NotificationSettings', { userId: 'sanne', path: 'notification-settings', expectedText: 'Herinneringen' });
// With an open shift, this route replaces itself with ShiftDetail.
defineScene('Alert', { userId: 'sanne', path: 'alerts/expired', expectedText: 'Deze diensten zijn niet meer open' });
