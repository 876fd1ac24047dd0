import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

async function createOrganisationWithColleague(membershipFields) {
  const organisation = await backend.createOrganisation();
  const coordinator = await backend.createUser({ name: 'Pieter van Dam' });
  const colleague = await backend.createUser({ name: 'André Yılmaz' });
  await backend.createMembership(organisation, coordinator, { role: 'coordinator' });
  const membership = await backend.createMembership(organisation, colleague, membershipFields);
  return { organisation, organisationPath: `organisations/${organisation.id}`, coordinator, colleague, membership };
}

test('acceptance check 10: an applicant whom the coordinator accepts sees the hub with its sections', async () => {
  const { coordinator, colleague } = await createOrganisationWithColleague({ status: 'applied', decidedAt: null });
  await renderApp({ user: coordinator, path: 'organisation' });

  await pressButton('Beheer, 1 nieuw');
  await pressButton(/Aanmeldingen/);
  await pressButton(/André Yılmaz/);
  await pressButton('Accepteren');
  await screen.findByText('Geen open aanmeldingen');

  await renderApp({ user: colleague, path: 'organisation' });
  for (const name of ['Vandaag', 'Aanbod', 'Rooster', 'Facturen']) {
    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  }
});

test('a coordinator finds a member by name and appoints them', async () => {
  const { organisationPath, coordinator, membership } = await createOrganisationWithColleague();
  await renderApp({ user: coordinator, path: `${organisationPath}/members` });

  await typeText('Zoek op naam', 'yilmaz');
  await pressButton(/André Yılmaz/);
  await pressControl('switch', /Coördinator/);
  await pressButton('Coördinator maken');

  await screen.findByText('André Yılmaz is nu coördinator');
  expect(await backend.readRecord(`memberships/${membership.id}`)).toMatchObject({ role: 'coordinator' });
});

test('the settings form saves a typed rate and a new post', async () => {
  const { organisationPath, coordinator } = await createOrganisationWithColleague();
  await renderApp({ user: coordinator, path: `${organisationPath}/settings` });

  await typeText('Avond', '€ 107,46');
  await pressButton('Post toevoegen');
  await typeText('Naam van de post', 'Telefoonarts');
  await pressButton('Klaar');
  await pressButton('Opslaan');

  await screen.findByText('Instellingen opgeslagen');
  expect((await backend.readRecord(organisationPath)).posts).toContain('Telefoonarts');
  expect(await backend.readRecord(`${organisationPath}/private/billing`)).toMatchObject({
    ratesCents: { evening: 10746, night: null },
  });
});

test('a verifier creates an organisation and appoints its first coordinator', async () => {
  const verifier = await backend.createVerifier();
  const coordinator = await backend.createUser({ name: `Pieter x${backend.generateTestId()}` });
  const name = `Spoedpost ${backend.generateTestId()}`;
  await renderApp({ user: verifier, path: 'new-organisation' });

  await typeText('Naam', name);
  await typeText('Bezoekadres', 'Proeflaan 3');
  await typeText('Postcode', '3511ab');
  await typeText('KvK-nummer', '00000042');
  await pressButton(/Coördinator kiezen/);
  await typeText('Naam, e-mail of BIG-nummer', coordinator.registerNumber);
  await pressButton(new RegExp(coordinator.name));
  await pressButton('Organisatie aanmaken');

  await screen.findByText(`${name} aangemaakt`);
  expect(await backend.findRecords('memberships', { userId: coordinator.id })).toMatchObject([
    { orgName: name, role: 'coordinator' },
  ]);
});

test('a verifier appoints a coordinator when the only one is suspended', async () => {
  const { coordinator, membership } = await createOrganisationWithColleague();
  const successor = await backend.createUser({ name: `Zoë ${backend.generateTestId()}` });
  await backend.updateRecord(`users/${coordinator.id}`, { status: 'suspended' });
  await renderApp({ user: await backend.createVerifier(), path: `verifier/accounts/${coordinator.id}` });

  await pressButton(/Spoedpost Testdam/);
  await pressButton('Coördinator aanwijzen');
  await typeText('Naam, e-mail of BIG-nummer', successor.registerNumber);
  await pressButton(new RegExp(successor.name));
  await pressButton('Coördinator maken');

  await screen.findByText(`${successor.name} is nu coördinator`);
  expect(await backend.findRecords('memberships', { userId: successor.id })).toMatchObject([
    { orgId: membership.orgId, role: 'coordinator' },
  ]);
});

test('accepting an application opens the next one', async () => {
  const { organisation, organisationPath, coordinator, colleague } = await createOrganisationWithColleague({
    status: 'applied',
  });
  await backend.createMembership(organisation, await backend.createUser({ name: 'Lotte Smit' }), { status: 'applied' });
  await renderApp({ user: coordinator, path: `${organisationPath}/applications` });
  await pressButton(new RegExp(colleague.name));

  await pressButton('Accepteren');
  await screen.findByText('André Yılmaz is nu lid');
  await pressButton('Accepteren');

  expect(await screen.findByText('Lotte Smit is nu lid')).toBeOnTheScreen();
});
