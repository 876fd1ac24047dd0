import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { backend } from '../support/app/backend.js';
import { pressButton, typeText } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

async function submitCredentials(email, password) {
  await typeText('E-mailadres', email);
  await typeText('Wachtwoord', password);
  await pressButton('Inloggen');
}

test('an e-mail address with capitals and a trailing space signs in', async () => {
  const locum = await backend.createUser();
  await renderApp({ path: 'sign-in' });

  await submitCredentials(`${locum.email.toUpperCase()} `, TEST_PASSWORD);

  expect(await screen.findByRole('heading', { name: 'Aanbod' })).toBeOnTheScreen();
});

test('a wrong password names the cause and keeps the e-mail address', async () => {
  const locum = await backend.createUser();
  await renderApp({ path: 'sign-in' });

  await submitCredentials(locum.email, 'wrong-password');

  expect(await screen.findByText('Het e-mailadres of wachtwoord klopt niet.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mailadres')).toHaveDisplayValue(locum.email);
});

test('the session survives a restart', async () => {
  await renderApp({ user: await backend.createPoster() });
  await screen.findByRole('heading', { name: 'Mijn diensten' });

  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Mijn diensten' })).toBeOnTheScreen();
});

test('a link that is opened while signed out continues after sign-in', async () => {
  const locum = await backend.createUser();
  const shift = await backend.createShift(await backend.createPoster());
  await renderApp({ path: `shifts/${shift.id}` });

  await submitCredentials(locum.email, TEST_PASSWORD);

  expect(await screen.findByRole('heading', { name: 'Praktijk De Linde' })).toBeOnTheScreen();
});

test('a password reset for an unknown address does not reveal that it is unknown', async () => {
  await renderApp({ path: 'reset-password' });

  await screen.findByRole('heading', { name: 'Nieuw wachtwoord' });
  await typeText('E-mailadres', 'unknown@example.com');
  await pressButton('Link versturen');

  expect(await screen.findByText('Kijk in je mail')).toBeOnTheScreen();
});

test('Sign in leads back to the invite landing', async () => {
  await renderApp({ path: 'sign-in' });

  await pressButton('Ik heb een uitnodiging');

  expect(await screen.findByLabelText('Uitnodigingscode')).toBeOnTheScreen();
});
