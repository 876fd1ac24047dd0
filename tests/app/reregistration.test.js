import { screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';
import { buildFormRecord, LAST_YEAR } from '../support/reregForms.js';

/** A member with one six-hour roster entry last year, and a stored form if `formFields` are given. */
async function createRosteredMember(formFields) {
  const organisation = await backend.createOrganisation();
  const user = await backend.createUser();
  await backend.createMembership(organisation, user);
  await backend.createRosterEntry(organisation, user, { date: `${LAST_YEAR}-06-01` });
  const form = buildFormRecord(organisation, user, { submittedAt: Date.now(), ...formFields });
  if (formFields) {
    await backend.storeRecord('reregForms', form);
  }
  const path = `organisations/${organisation.id}/reregistration/${LAST_YEAR}`;
  return { organisation, user, path, readForm: () => backend.readRecord(`reregForms/${form.id}`) };
}

test('a member submits a form with the hours prefilled from the roster', async () => {
  const { user, readForm } = await createRosteredMember();
  await renderApp({ user, path: 'organisation?section=reregistration' });

  await pressButton(`Uren over ${LAST_YEAR} opgeven`);
  await pressControl('radio', 'Ja');
  await pressControl('checkbox', /naar waarheid/);
  await pressButton('Indienen');

  await screen.findByText(`Urenverklaring ${LAST_YEAR} ingediend`);
  expect(await readForm()).toMatchObject({ status: 'submitted', hoursWorked: 6 });
});

test('a draft survives a restart without a save action', async () => {
  const { user, path } = await createRosteredMember();
  await renderApp({ user, path });

  await typeText('Nascholing', '7:30');
  await screen.findByText('Opgeslagen');
  await renderApp({ path });

  expect(await screen.findByLabelText('Nascholing')).toHaveDisplayValue('7,5');
});

test('a coordinator returns a form that exceeds the roster, and the member corrects it', async () => {
  const { organisation, user, path, readForm } = await createRosteredMember({ status: 'submitted', hoursWorked: 10 });
  const coordinator = await backend.createUser({ name: 'Pieter van Dam' });
  await backend.createMembership(organisation, coordinator, { role: 'coordinator' });
  await renderApp({ user: coordinator, path: `organisations/${organisation.id}/forms` });
  await pressButton(/Sanne Bakker/);
  await screen.findByText('4 uur meer dan in het rooster.');
  await pressButton('Terugsturen');
  await typeText('Wat moet er anders?', 'Ik tel zes uur');
  await pressButton('Terugsturen');
  await screen.findByText('Niets te beoordelen');

  await renderApp({ user, path });
  await screen.findByText('Teruggestuurd: Ik tel zes uur');
  await pressButton('Overnemen');
  await pressButton('Indienen');

  await screen.findByText('Ingediend');
  expect(await readForm()).toMatchObject({ status: 'submitted', hoursWorked: 6 });
});

test('an approved form is shared as a PDF statement', async () => {
  const { user, path } = await createRosteredMember({ status: 'approved', reviewedAt: Date.now() });
  const { fileService } = await renderApp({ user, path });

  await pressButton('Als PDF exporteren');

  await waitFor(() =>
    expect(fileService.sharedFiles).toMatchObject([
      { name: `Urenverklaring ${LAST_YEAR}.pdf`, mime: 'application/pdf' },
    ]),
  );
});
