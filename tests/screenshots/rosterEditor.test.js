import { getDateFromToday, getDraftWeek } from '../../dev/seed/rosterPlan.js';
import { addMonthsToMonth, getMonth } from '../../functions/domain/dates.js';
import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const EDITOR_PATH = 'organisations/rijnstreek/roster-editor';
const DRAFT_WEEK = { userId: 'pieter', path: `${EDITOR_PATH}?date=${getDraftWeek().dateFrom}` };

function defineEditorScene(name, buttonNames, expectedText) {
  async function clickButtons(page) {
    await page.getByText('Rooster publiceren').waitFor();
    for (const buttonName of buttonNames) {
      await clickButton(page, buttonName);
    }
  }
  defineScene(name, { ...DRAFT_WEEK, prepare: clickButtons, expectedText });
}

defineEditorScene('RosterEditor', [], 'Nog niemand');
defineEditorScene('RosterEditor-menu', ['Meer acties'], 'Concepten verwijderen');
defineEditorScene(
  'RosterEditor-selection',
  ['Meer acties', /Diensten selecteren/, 'Hele week selecteren'],
  'geselecteerd',
);
defineEditorScene('AssigneeSheet', [/Een lid indelen/], /^Nu \d+ uur/);
defineEditorScene('CopyWeekSheet', ['Week kopiëren'], 'concepten maken');
defineEditorScene('EditEntrySheet', [/Visitearts/], 'Dienst wijzigen');
defineEditorScene('MemberPickerSheet', [/Visitearts/, /^Huisarts,/], /^Nu \d+ uur/);
defineEditorScene('GoToDateSheet', ['Meer acties', /Naar een datum/], 'Nog aan te bieden');
defineEditorScene('PublishEntriesSheet', ['Rooster publiceren'], 'diensten publiceren');
defineEditorScene('OfferVacanciesSheet', ['Meer acties', /Onbezette diensten aanbieden/], '3 diensten aanbieden');
defineEditorScene('DeleteEntriesSheet', ['Meer acties', /Concepten verwijderen/], 'diensten verwijderen?');

defineScene('RosterEditor-assigning', {
  ...DRAFT_WEEK,
  prepare: async (page) => {
    const rowLabel = await page
      .getByRole('button', { name: /Visitearts/ })
      .first()
      .getAttribute('aria-label');
    const holderName = rowLabel.split(' · ').at(-1);
    await clickButton(page, /Een lid indelen/);
    await page.getByPlaceholder('Zoek op naam').fill(holderName);
    await clickButton(page, new RegExp(`${holderName}.*Nu`));
  },
  expectedText: 'Kan niet',
});
defineScene('RosterEditor-published', { userId: 'pieter', path: EDITOR_PATH, expectedText: 'Aangeboden' });
// The server refuses to delete an invoiced entry, so the seed stays as it is.
defineScene('SkippedEntriesSheet', {
  userId: 'pieter',
  path: `${EDITOR_PATH}?date=${addMonthsToMonth(getMonth(getDateFromToday(0)), -2)}-07`,
  prepare: async (page) => {
    await clickButton(page, 'Meer acties');
    await clickButton(page, /Diensten selecteren/);
    await clickControl(page, 'checkbox', /Gefactureerd/);
    await clickButton(page, 'Verwijderen');
    await page.getByText('Dienst verwijderen?').waitFor();
    await clickButton(page, 'Verwijderen');
  },
  expectedText: '1 dienst overgeslagen',
});
defineScene('RosterEditor-empty', {
  userId: 'ruben',
  path: 'organisations/amstelkade/roster-editor',
  expectedText: 'Deze week is nog leeg',
});
defineScene('RosterEditor-unavailable', { userId: 'sanne', path: EDITOR_PATH, expectedText: 'Alleen' });
defineScene('NewRosterEntries', {
  userId: 'pieter',
  path: `${EDITOR_PATH}/new?date=${getDraftWeek().dateFrom}`,
  prepare: async (page) => {
    await clickControl(page, 'checkbox', 'Visitearts');
    await clickControl(page, 'checkbox', 'Consultarts');
    await page
      .getByRole('button', { name: /^Week \d/ })
      .nth(2)
      .click();
  },
  expectedText: 'concepten maken',
});
