import { getDateFromToday } from '../../dev/seed/rosterPlan.js';
import { getInstant } from '../../functions/domain/amsterdamTime.js';
import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

function getHubPath(section, orgId = 'rijnstreek') {
  return `organisation?orgId=${orgId}&section=${section}`;
}

function defineBoardScene(name, time, expectedText) {
  defineScene(name, {
    userId: 'sanne',
    path: getHubPath('offer'),
    prepare: async (page) => {
      await page.clock.setSystemTime(getInstant(getDateFromToday(0), time));
      await clickControl(page, 'tab', 'Vandaag');
    },
    expectedText,
  });
}

defineBoardScene('Board', '17:42', 'Straks');
defineBoardScene('Board-night', '23:20', 'Bezig');
defineScene('Board-empty', {
  userId: 'ruben',
  path: getHubPath('board', 'amstelkade'),
  expectedText: 'Vandaag geen diensten',
});
defineScene('Offer', { userId: 'eva', path: getHubPath('offer'), expectedText: 'Gereageerd' });
defineScene('Offer-coordinator', { userId: 'pieter', path: getHubPath('offer'), expectedText: '2 reacties' });
defineScene('Offer-empty', {
  userId: 'ruben',
  path: getHubPath('offer', 'amstelkade'),
  expectedText: 'Geen open diensten',
});
defineScene('Roster', { userId: 'sanne', path: getHubPath('roster'), expectedText: 'Ter overname aanbieden' });
defineScene('Roster-everyone', {
  userId: 'sanne',
  path: getHubPath('roster'),
  prepare: (page) => clickControl(page, 'tab', 'Iedereen'),
  expectedText: 'Lotte Smit',
});
defineScene('Roster-empty', {
  userId: 'ruben',
  path: getHubPath('roster', 'amstelkade'),
  expectedText: 'Je hebt deze dag geen dienst',
});
defineScene('TakeoverSheet', {
  userId: 'sanne',
  path: getHubPath('roster'),
  prepare: (page) => clickButton(page, 'Ter overname aanbieden'),
  expectedText: 'Dienst aanbieden',
});
