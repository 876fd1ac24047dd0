import { defineScene } from '../support/scenes.js';

defineScene('Chats', { userId: 'sanne', path: 'chats', expectedText: 'Marieke de Vries' });
defineScene('Chats-empty', { userId: 'noor', path: 'chats', expectedText: 'Nog geen gesprekken' });
defineScene('Thread', { userId: 'marieke', path: 'chats/sanne', expectedText: 'Praktijk De Linde' });
defineScene('Thread-empty', { userId: 'noor', path: 'chats/alexandra', expectedText: 'Nog geen berichten' });
defineScene('Thread-unavailable', { userId: 'noor', path: 'chats/bram', expectedText: 'Chatten is niet mogelijk' });
