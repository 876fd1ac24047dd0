import { listFormYears } from '../../functions/domain/reregistration.js';
import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const FORM_SUBPATH = `forms/lotte/${listFormYears(Date.now())[1]}`;

function defineConsoleScene(name, subpath, scene) {
  defineScene(name, { userId: 'pieter', path: `organisations/rijnstreek/${subpath}`, ...scene });
}

defineConsoleScene('Console', 'console', { expectedText: '1 wacht op jou' });
defineScene('Console-empty', {
  userId: 'ruben',
  path: 'organisations/amstelkade/console',
  expectedText: 'Geen rooster',
});
defineConsoleScene('Console-unavailable', 'console', { userId: 'sanne', expectedText: 'Alleen voor coördinatoren' });
defineConsoleScene('Applications', 'applications', { expectedText: 'Youssef El Amrani' });
defineScene('Applications-empty', {
  userId: 'ruben',
  path: 'organisations/amstelkade/applications',
  expectedText: 'Geen open aanmeldingen',
});
defineConsoleScene('MembershipDetail', 'members/youssef', { expectedText: 'Accepteren' });
defineConsoleScene('MembershipDetail-member', 'members/sanne', { expectedText: 'Gedeelde documenten' });
defineConsoleScene('RejectApplicationSheet', 'members/youssef', {
  prepare: (page) => clickButton(page, 'Afwijzen'),
  expectedText: 'Aanmelding afwijzen?',
});
defineConsoleScene('MemberRoleSheet', 'members/sanne', {
  prepare: async (page) => {
    await page.getByText('Artsdiploma').waitFor();
    await page.getByRole('switch').first().click();
  },
  expectedText: 'Coördinator maken?',
});
defineConsoleScene('MemberManagement', 'members', { expectedText: 'André Yılmaz' });
defineConsoleScene('FormQueue', 'forms', { expectedText: 'Lotte Smit' });
defineConsoleScene('FormReview', FORM_SUBPATH, { expectedText: 'meer dan in het rooster' });
defineConsoleScene('ReturnFormSheet', FORM_SUBPATH, {
  prepare: (page) => clickButton(page, 'Terugsturen'),
  expectedText: 'Wat moet er anders?',
});
defineConsoleScene('OrganisationSettings', 'settings', { expectedText: 'Uurtarieven' });
defineConsoleScene('NewPostSheet', 'settings', {
  prepare: (page) => clickButton(page, 'Post toevoegen'),
  expectedText: 'Nieuwe post',
});
defineScene('CreateOrganisation', { userId: 'vera', path: 'new-organisation', expectedText: 'Eerste coördinator' });
defineScene('CoordinatorPickerSheet', {
  userId: 'vera',
  path: 'new-organisation',
  prepare: (page) => clickButton(page, 'Coördinator kiezen'),
  expectedText: 'André Yılmaz',
});
