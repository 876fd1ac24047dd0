import { listFormYears } from '../../functions/domain/reregistration.js';
import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const DETAIL_PATH = 'organisations/rijnstreek';
const WITHOUT_COORDINATOR = { userId: 'vera', path: 'organisations/soestduinen' };
const YEARS = listFormYears(Date.now());

function getFormPath(yearsAgo) {
  return `${DETAIL_PATH}/reregistration/${YEARS[yearsAgo]}`;
}

defineScene('Organisation', { userId: 'pieter', path: 'organisation', expectedText: 'Diensten van vandaag' });
defineScene('Organisation-empty', { userId: 'noor', path: 'organisation', expectedText: 'Spoedpost Rijnstreek' });
defineScene('Organisation-verifier', { userId: 'vera', path: 'organisation', expectedText: 'Spoedpost Rijnstreek' });
defineScene('Organisation-members', {
  userId: 'pieter',
  path: 'organisation?section=members',
  expectedText: 'André Yılmaz',
});
defineScene('Organisation-reregistration', {
  userId: 'sanne',
  path: 'organisation?orgId=rijnstreek&section=reregistration',
  expectedText: 'Urenverklaringen',
});
defineScene('OrganisationMenuSheet', {
  userId: 'sanne',
  path: 'organisation?orgId=rijnstreek',
  prepare: (page) => clickButton(page, /^Spoedpost Rijnstreek, wisselen/),
  expectedText: 'Mijn organisaties',
});
defineScene('OrganisationSearch', { userId: 'joost', path: 'organisations', expectedText: 'In behandeling' });
defineScene('OrganisationDetail', { userId: 'noor', path: DETAIL_PATH, expectedText: 'Aanmelden als lid' });
defineScene('OrganisationDetail-applied', { userId: 'youssef', path: DETAIL_PATH, expectedText: 'In behandeling' });
defineScene('OrganisationDetail-member', { userId: 'sanne', path: DETAIL_PATH, expectedText: 'Lid sinds' });
defineScene('OrganisationDetail-rejected', { userId: 'ruben', path: DETAIL_PATH, expectedText: 'Reden van afwijzing' });
defineScene('OrganisationDetail-formerMember', {
  userId: 'femke',
  path: DETAIL_PATH,
  expectedText: `Urenverklaring ${YEARS[2]}`,
});
defineScene('OrganisationDetail-verifier', { ...WITHOUT_COORDINATOR, expectedText: 'Bram Willems' });
defineScene('AppointCoordinatorSheet', {
  ...WITHOUT_COORDINATOR,
  prepare: async (page) => {
    await clickButton(page, 'Coördinator aanwijzen');
    await clickButton(page, /André Yılmaz/);
  },
  expectedText: 'Coördinator maken?',
});
defineScene('Apply', {
  userId: 'sanne',
  path: 'organisations/amstelkade/apply',
  prepare: (page) => page.getByRole('checkbox').nth(1).click(),
  expectedText: 'Aanmelding versturen',
});
defineScene('AttachedDocumentsSheet', {
  userId: 'sanne',
  path: DETAIL_PATH,
  prepare: (page) => clickButton(page, 'Wijzigen'),
  expectedText: 'Documenten delen',
});
defineScene('EndMembershipSheet', {
  userId: 'sanne',
  path: DETAIL_PATH,
  prepare: (page) => clickButton(page, 'Lidmaatschap opzeggen'),
  expectedText: 'Lidmaatschap opzeggen?',
});
defineScene('ReregForm', { userId: 'sanne', path: getFormPath(1), expectedText: 'Gewerkte uren' });
defineScene('ReregForm-returned', { userId: 'joost', path: getFormPath(1), expectedText: 'Wil je dat nakijken?' });
defineScene('ReregForm-approved', { userId: 'sanne', path: getFormPath(2), expectedText: 'Als PDF exporteren' });
