import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { formatInviteCode, getInviteLink } from '../../functions/domain/invites.js';
import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText } from '../support/app/interactions.js';
import { dropNextReply } from '../support/app/network.js';
import { openLink, renderApp } from '../support/app/renderApp.js';

const INVITER_TEXT = 'Marieke de Vries nodigt je uit';
const AWAITING_HEADING = { name: 'We controleren je gegevens' };

async function storeInvite(fields) {
  return backend.storeInvite(await backend.createPoster(), fields);
}

async function openRegisterForm() {
  const invite = await storeInvite();
  const { fileService } = await renderApp({ path: `invite/${invite.code}` });
  fileService.queuePick();
  await screen.findByText(INVITER_TEXT);
  await pressButton('Account aanmaken');
  return invite;
}

/** Fills in every step without sending, and returns what was typed. */
async function fillInRegistration(fields) {
  const registration = backend.buildRegistration(await openRegisterForm(), fields);
  await typeText('Voor- en achternaam', registration.name);
  await typeText('E-mailadres', registration.email);
  await typeText('Wachtwoord', registration.password);
  await pressButton('Doorgaan');
  await pressControl('radio', 'Waarnemer');
  await typeText('Postcode', '3511ab');
  await screen.findByText('Utrecht');
  await typeText('Huisnummer', registration.houseNumber);
  await pressButton('Doorgaan');
  await typeText('BIG-nummer', registration.registerNumber);
  await pressButton('Bestanden');
  await screen.findByText('document.pdf');
  return registration;
}

async function sendRegistrationWithLostReply() {
  const registration = await fillInRegistration();
  dropNextReply('redeemInvite');
  await pressButton('Aanmelding versturen');
  await screen.findByRole('button', { name: 'Opnieuw proberen' });
  return registration;
}

async function expectOnePendingAccount({ email }) {
  expect(await screen.findByRole('heading', AWAITING_HEADING)).toBeOnTheScreen();
  const users = await backend.findRecords('users', { email });
  expect(users.map((user) => user.status)).toEqual(['pending']);
}

test('acceptance check 1: registering with a valid invite shows Awaiting verification', async () => {
  const registration = await fillInRegistration();

  await pressButton('Aanmelding versturen');

  await expectOnePendingAccount(registration);
});

test('acceptance check 2: the link of a used invite blocks registration', async () => {
  const { code } = await storeInvite({ status: 'used' });

  await renderApp({ path: `invite/${code}` });

  expect(await screen.findByText('Deze uitnodiging is niet meer geldig.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Account aanmaken' })).toBeDisabled();
});

test('an invite link that is opened while the app runs replaces the typed code', async () => {
  const { code } = await storeInvite();
  await renderApp();
  await typeText('Uitnodigingscode', 'k7q');
  await pressButton('Ik heb al een account');
  await screen.findByText('Welkom terug.');

  openLink(`invite/${code}`);

  await screen.findByText(INVITER_TEXT);
  expect(screen.getByLabelText('Uitnodigingscode')).toHaveDisplayValue(formatInviteCode(code));
});

test('a step with an invalid field names the cause and stays open', async () => {
  await openRegisterForm();
  await typeText('Wachtwoord', 'kort');

  await pressButton('Doorgaan');

  expect(await screen.findByText('Gebruik minstens 8 tekens.')).toBeOnTheScreen();
});

test('an e-mail address in use is refused at its field, with the form still filled in', async () => {
  const { email } = await backend.createUser();
  const { name } = await fillInRegistration({ email });

  await pressButton('Aanmelding versturen');

  expect(await screen.findByText(/^Dit e-mailadres heeft al een account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Voor- en achternaam')).toHaveDisplayValue(name);
});

test('a retry after a lost reply ends signed in with one account', async () => {
  const registration = await sendRegistrationWithLostReply();

  await pressButton('Opnieuw proberen');

  await expectOnePendingAccount(registration);
});

test('a retry with changed input after a lost reply ends signed in too', async () => {
  const registration = await sendRegistrationWithLostReply();
  await typeText('BIG-nummer', backend.generateRegisterNumber());

  await pressButton('Opnieuw proberen');

  await expectOnePendingAccount(registration);
});

test('a new invite is shared with its link and its code', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  const inviter = await backend.createPoster();
  await renderApp({ user: inviter, path: 'invites' });
  await pressButton('Collega uitnodigen');
  await typeText('E-mailadres van je collega', 'fleur@example.com');
  await pressButton('Uitnodiging maken');

  await pressButton('Delen');

  const [{ code }] = await backend.findRecords('invites', { inviterId: inviter.id });
  const [{ message }] = shareSpy.mock.lastCall;
  expect(message).toContain(`${getInviteLink(code)} of typ in de app de code ${formatInviteCode(code)}`);
});

test('a revoked invite is listed as revoked', async () => {
  const inviter = await backend.createPoster();
  const { email } = await backend.storeInvite(inviter);
  await renderApp({ user: inviter, path: 'invites' });
  await pressButton(new RegExp(email));
  await pressButton('Intrekken');
  await screen.findByText('Uitnodiging intrekken?');

  await pressButton('Intrekken');

  expect(await screen.findByText(/^Ingetrokken op/)).toBeOnTheScreen();
});
