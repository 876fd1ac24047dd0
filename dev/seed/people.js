import { DAY_MS, HOUR_MS } from '../../functions/domain/amsterdamTime.js';
import { findPlaceByPostcode } from '../../functions/domain/places.js';
import { createAccount } from '../createAccount.js';

function definePracticeHolder(name, postcode, practiceName, bio = null) {
  return { name, postcode, role: 'practice_holder', profile: { practiceName, bio } };
}

function defineLocum(name, postcode, bio = null) {
  return { name, postcode, role: 'locum', profile: { bio } };
}

function defineRegistrant(name, postcode, status, ageHours) {
  const createdAt = new Date(Date.now() - ageHours * HOUR_MS);
  return { ...defineLocum(name, postcode), status, createdAt, invitedBy: 'marieke', invitedByName: 'Marieke de Vries' };
}

const PEOPLE = {
  marieke: definePracticeHolder(
    'Marieke de Vries',
    '3701',
    'Praktijk De Linde',
    'Sinds 2014 praktijkhouder in Zeist, samen met één collega en drie assistentes.',
  ),
  pieter: definePracticeHolder('Pieter van Dam', '3431', 'Huisartsen Rijnoever'),
  andre: definePracticeHolder('André Yılmaz', '3601', 'Huisartsen Vechtzicht'),
  femke: definePracticeHolder('Femke Visser', '3811', 'Spoedpost Eemzicht'),
  ruben: definePracticeHolder('Ruben Kuipers', '1011', 'Praktijk De Oude Sluis'),
  alexandra: definePracticeHolder(
    'Alexandra van Heemskerck-Oudenbroek',
    '3971',
    'Gezondheidscentrum De Utrechtse Heuvelrand en Omstreken',
  ),
  sanne: defineLocum(
    'Sanne Bakker',
    '3511',
    'Waarnemend huisarts sinds 2021. Ik werk met Medicom en Promedico en doe graag kleine chirurgie.',
  ),
  joost: defineLocum('Joost Hendriks', '3981', 'Vooral dagpraktijk, af en toe een nacht.'),
  youssef: defineLocum('Youssef El Amrani', '3731'),
  lotte: defineLocum('Lotte Smit', '3991'),
  eva: defineLocum('Eva Mulder', '3401'),
  noor: defineLocum('Noor Dijkstra', '9711'),
  vera: { name: 'Vera Janssen', postcode: '3511', role: 'staff', isVerifier: true, registerNumber: null },
  tim: defineRegistrant('Tim de Boer', '3521', 'pending', 2),
  iris: defineRegistrant('Iris Vermeulen', '3721', 'pending', 27),
  daan: {
    ...defineRegistrant('Daan Peters', '3461', 'rejected', 50),
    rejectReason: 'Het uittreksel is niet goed leesbaar. Wil je een scherpere foto sturen?',
  },
  bram: {
    ...defineRegistrant('Bram Willems', '3741', 'suspended', 2000),
    rejectReason: 'Je inschrijving als huisarts is verlopen. Na je herregistratie heffen we de schorsing op.',
  },
  lucas: { ...defineRegistrant('Lucas Meijer', '3572', 'suspended', 3000), deletionStartedAt: new Date() },
};

/** Returns the seeded `users` records by id. Register and phone numbers are runs of zeros, so none is real. */
export async function seedPeople(backend) {
  const accounts = await Promise.all(
    Object.entries(PEOPLE).map(([id, { postcode, ...fields }], index) => {
      const { placeName, lat, lon } = findPlaceByPostcode(postcode);
      return createAccount(backend, {
        id,
        registerNumber: String(index + 1).padStart(11, '0'),
        phone: `+316${String(index + 1).padStart(8, '0')}`,
        postcode: `${postcode} AB`,
        houseNumber: String(index + 1),
        homePlace: placeName,
        homeLat: lat,
        homeLon: lon,
        createdAt: new Date(Date.now() - 200 * DAY_MS),
        ...fields,
      });
    }),
  );
  return Object.fromEntries(accounts.map((account) => [account.id, account]));
}
