import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

const AWAITING_HEADING = { name: 'We controleren je gegevens' };

async function reviewAccount(user, status) {
  await backend.callFunction(await backend.createVerifier(), 'reviewAccount', { userId: user.id, status });
}

async function openAccountReview(status) {
  const user = await backend.createUser({ status });
  await renderApp({ user: await backend.createVerifier(), path: `verifier/accounts/${user.id}` });
  return user;
}

test('acceptance check 12: a pending user who opens Search gets Awaiting verification', async () => {
  await renderApp({ user: await backend.createUser({ status: 'pending' }), path: 'search' });

  expect(await screen.findByRole('heading', AWAITING_HEADING)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Zoeken' })).toBeNull();
});

test('Awaiting verification moves on by itself at approval', async () => {
  const user = await backend.createUser({ status: 'pending' });
  await renderApp({ user });
  await screen.findByRole('heading', AWAITING_HEADING);

  await reviewAccount(user, 'verified');

  expect(await screen.findByRole('heading', { name: 'Aanbod' })).toBeOnTheScreen();
});

test('a suspension replaces the open screen at once', async () => {
  const user = await backend.createUser();
  await renderApp({ user });
  await screen.findByRole('heading', { name: 'Aanbod' });

  await reviewAccount(user, 'suspended');

  expect(await screen.findByRole('heading', { name: 'Je account is geschorst' })).toBeOnTheScreen();
});

test('a rejected user reads the reason, resubmits and awaits verification again', async () => {
  const user = await backend.createUser({ status: 'rejected', rejectReason: 'De foto is onscherp.' });
  const { fileService } = await renderApp({ user });
  await screen.findByText('De foto is onscherp.');
  await pressButton('Aanmelding aanpassen');
  fileService.queuePick();
  await pressButton('Bestanden');
  await screen.findByText('document.pdf');

  await pressButton('Opnieuw indienen');

  expect(await screen.findByRole('heading', AWAITING_HEADING)).toBeOnTheScreen();
});

test('a verifier approves a pending account', async () => {
  const user = await openAccountReview('pending');
  await pressButton('Goedkeuren');
  await screen.findByText('Sanne goedkeuren?');

  await pressButton('Goedkeuren');

  await screen.findByText('Sanne Bakker is goedgekeurd');
  expect((await backend.readRecord(`users/${user.id}`)).status).toBe('verified');
});

test('a verifier rejects a pending account with a common reason', async () => {
  const user = await openAccountReview('pending');
  await pressButton('Afwijzen');
  await pressControl('radio', 'Onleesbaar');

  await pressButton('Afwijzen');

  await screen.findByText('Sanne Bakker is afgewezen');
  expect((await backend.readRecord(`users/${user.id}`)).rejectReason).toMatch(/niet goed leesbaar/);
});

test('a verifier finds an account by its register number and corrects the name', async () => {
  const user = await backend.createUser({ name: `Zoë ${backend.generateTestId()}` });
  await renderApp({ user: await backend.createVerifier(), path: 'verifier/accounts' });
  await typeText('Naam, e-mail of BIG-nummer', user.registerNumber);
  await pressButton(new RegExp(user.name));
  await pressButton('Gegevens corrigeren');
  await typeText('Voor- en achternaam', 'Zoë Zwartjes');

  await pressButton('Opslaan');

  expect(await screen.findByText('Zoë Zwartjes')).toBeOnTheScreen();
});
