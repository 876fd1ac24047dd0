import { getCoveringCells } from '../../functions/domain/geo.js';
import { getAvailabilityId } from '../../functions/domain/ids.js';
import { getHomePlace } from '../../functions/domain/users.js';
import { listSeedDates } from './dates.js';

const MARKINGS = [
  { userId: 'sanne', status: 'available', dayParts: ['day'], dates: listSeedDates([3], [1, 2, 3, 4]) },
  { userId: 'sanne', status: 'available', dayParts: ['day', 'evening'], dates: listSeedDates([4, 5], [1, 2, 4]) },
  { userId: 'sanne', status: 'busy', dayParts: [], dates: listSeedDates([1, 2, 4, 5], [3]) },
  { userId: 'eva', status: 'available', dayParts: ['day'], dates: listSeedDates([3, 4, 5], [1, 3, 4, 5, 6]) },
  { userId: 'youssef', status: 'available', dayParts: ['day'], dates: listSeedDates([3], [6, 7]) },
  { userId: 'joost', status: 'available', dayParts: ['day', 'night'], dates: listSeedDates([3, 4], [2, 3, 6]) },
];

export async function seedAvailability({ firestore }, people) {
  const batch = firestore.batch();
  for (const { dates, ...day } of MARKINGS) {
    const user = people[day.userId];
    const travelGeohashes = getCoveringCells(getHomePlace(user), user.settings.travelRadiusKm);
    batch.update(firestore.doc(`users/${user.id}`), {
      'settings.isFindable': true,
      'settings.travelGeohashes': travelGeohashes,
    });
    dates.forEach((date) =>
      batch.set(firestore.doc(`availability/${getAvailabilityId(user.id, date)}`), { ...day, date }),
    );
  }
  await batch.commit();
}
