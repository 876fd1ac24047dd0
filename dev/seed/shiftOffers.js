import { listSeedDates } from './dates.js';

const WORKDAYS = [1, 2, 3, 4, 5];
const MORNING = { availability: 'partial', availFrom: '08:00', availTo: '13:00' };
const AFTERNOON = { availability: 'partial', availFrom: '13:00', availTo: '17:00' };
const LINDE = {
  posterId: 'marieke',
  address: 'Voorbeeldlaan 1',
  rateText: '€ 85 per uur',
  notes: 'Duopraktijk, consulten van 15 minuten, twee visites. We werken met Medicom. Parkeren achter het pand.',
};

/**
 * The seeded offers, oldest first. The shifts of offer `holiday` get the ids `holiday-0`, `holiday-1` and so
 * on. A response applies to the dates at `dateIndexes`, by default all of them.
 */
export const SHIFT_OFFERS = {
  history: {
    ...LINDE,
    dates: listSeedDates([-6, -4, -2], [2]),
    responses: [{ userId: 'sanne', isMatched: true }, { userId: 'joost' }],
  },
  filled: {
    ...LINDE,
    dates: listSeedDates([1], [5]),
    responses: [{ userId: 'joost', isMatched: true }, { userId: 'sanne' }],
  },
  booked: { ...LINDE, dates: listSeedDates([1], [2]), responses: [{ userId: 'sanne', isMatched: true }] },
  saturday: {
    ...LINDE,
    type: 'weekend',
    dates: listSeedDates([3], [6]),
    notes: 'Vaccinatiespreekuur met twee assistentes.',
  },
  single: {
    ...LINDE,
    dates: listSeedDates([2], [1]),
    responses: [
      { userId: 'lotte', ...AFTERNOON },
      { userId: 'youssef', ...MORNING },
      { userId: 'sanne', message: 'Ik ken de praktijk nog van de zomer, graag!' },
    ],
  },
  holiday: {
    ...LINDE,
    dates: listSeedDates([4, 5], WORKDAYS),
    responses: [
      { userId: 'sanne', dateIndexes: [0, 1, 3, 4, 5, 6, 8] },
      { userId: 'joost', dateIndexes: [1, 2, 6, 7, 9] },
      { userId: 'youssef', dateIndexes: [0, 3, 5, 8], ...MORNING, message: 'Ik kan ’s ochtends en ken Medicom.' },
      { userId: 'lotte', dateIndexes: [0, 1, 4], ...AFTERNOON },
    ],
  },
  mornings: {
    posterId: 'andre',
    end: '13:00',
    dates: listSeedDates([1, 2, 3, 4, 5], [2, 4]),
    rateText: 'In overleg',
    notes: 'Ochtendspreekuur zonder visites. Lunch staat klaar.',
  },
  evening: {
    posterId: 'pieter',
    type: 'evening',
    dates: listSeedDates([1], [1]),
    rateText: 'NZa-tarief',
    responses: [{ userId: 'sanne' }],
  },
  leave: {
    posterId: 'alexandra',
    dates: listSeedDates([1, 2, 3], [1, 3]),
    rateText: '€ 90 per uur',
    notes: 'Waarneming tijdens ouderschapsverlof.',
  },
  night: { posterId: 'femke', type: 'night', dates: listSeedDates([1], [2]), rateText: '€ 140 per uur' },
  nights: {
    posterId: 'femke',
    type: 'night',
    dates: listSeedDates([2, 3], [5]),
    rateText: '€ 140 per uur',
    responses: [{ userId: 'sanne', isMatched: true }],
  },
  sunday: { posterId: 'femke', type: 'weekend', dates: listSeedDates([1, 3], [7]), rateText: '€ 110 per uur' },
  amsterdam: { posterId: 'ruben', dates: listSeedDates([2], WORKDAYS), rateText: '€ 95 per uur' },
};
