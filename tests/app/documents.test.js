import { screen } from '@testing-library/react-native';

import { ReasonError } from '../../functions/domain/errors.js';
import { backend } from '../support/app/backend.js';
import { pickValue, pressButton, pressControl } from '../support/app/interactions.js';
import { dropNextReply } from '../support/app/network.js';
import { renderApp } from '../support/app/renderApp.js';

async function renderWithDocument(fields) {
  const user = await backend.createUser();
  await backend.createDocument(user, fields);
  return renderApp({ user, path: 'documents' });
}

test('acceptance check 9: a new PDF becomes version 2 and version 1 stays listed', async () => {
  const { fileService } = await renderWithDocument();
  fileService.queuePick({ name: 'vog.pdf' });

  await pressButton('Nieuwe versie uploaden');
  await pressButton('Bestanden');
  await screen.findByText('vog.pdf');
  await pressButton('Uploaden');

  expect(await screen.findByRole('button', { name: /^Versie 2$/ })).toHaveTextContent(/Huidig/);
  expect(screen.getByRole('button', { name: /^Versie 1$/ })).toHaveTextContent(/Bekijken/);
});

test('retrying a new document after a lost reply stores it once', async () => {
  const user = await backend.createUser();
  const { fileService } = await renderApp({ user, path: 'documents' });
  fileService.queuePick({ name: 'diploma.pdf' });
  await pressButton('Document toevoegen');
  await pressControl('radio', 'Diploma');
  await pressButton('Bestanden');
  await screen.findByText('diploma.pdf');
  dropNextReply('uploadDocument');

  await pressButton('Uploaden');
  await pressButton('Opnieuw proberen');

  await screen.findByText('Document toegevoegd');
  expect(await backend.findRecords('documents', { userId: user.id })).toMatchObject([{ title: 'Artsdiploma' }]);
});

test('a denied camera offers the file picker', async () => {
  const { fileService } = await renderWithDocument();
  fileService.queuePick(new ReasonError('CAMERA_DENIED', 'Camera permission denied'));
  fileService.queuePick({ name: 'vog.pdf' });
  await pressButton('Nieuwe versie uploaden');

  await pressButton('Camera');
  await pressButton('Bestand kiezen');

  expect(await screen.findByText('vog.pdf')).toBeOnTheScreen();
});

test('a version opens in the viewer', async () => {
  await renderWithDocument();

  await pressButton(/^Versie 1$/);

  expect(await screen.findByLabelText('Weergave van VOG')).toBeOnTheScreen();
});

test('setting an expiry date within 30 days flags the document', async () => {
  await renderWithDocument();

  await pressButton('Wijzigen');
  await pickValue('Geldig t/m', backend.getRelativeDate(24));
  await pressButton('Opslaan');

  expect(await screen.findByText('Je VOG verloopt over 24 dagen.')).toBeOnTheScreen();
});

test('deleting the only document shows the empty state', async () => {
  await renderWithDocument();

  await pressButton('Verwijderen');
  await screen.findByText('Document verwijderen?');
  await pressButton('Verwijderen');

  expect(await screen.findByText('Nog geen documenten')).toBeOnTheScreen();
});
