import { DAY_MS, HOUR_MS } from '../../functions/domain/amsterdamTime.js';
import { getMembershipId } from '../../functions/domain/ids.js';
import { buildMembership, DEFAULT_POSTS, DEFAULT_VAT_NOTE } from '../../functions/domain/organisations.js';
import { findPlaceByPostcode } from '../../functions/domain/places.js';
import { listRecords } from '../../functions/src/infrastructure/records.js';

const RATES_CENTS = { practice_day: 8500, evening: 10746, night: 14053, weekend: 10350, holiday: 15525 };
const APPLICATION_AGE_MS = 5 * HOUR_MS;

const ORGANISATIONS = {
  rijnstreek: {
    details: {
      name: 'Spoedpost Rijnstreek',
      address: 'Voorbeeldweg 12',
      postcode: '3435 AB',
      kvkNumber: '00000101',
      posts: [...DEFAULT_POSTS, 'Achterwacht'],
    },
    ageDays: 1500,
    coordinatorId: 'pieter',
    memberIds: ['marieke', 'sanne', 'joost', 'lotte', 'eva', 'andre', 'alexandra'],
    motivationsByUserId: {
      youssef:
        'Sinds dit najaar woon ik in De Bilt. Ik heb drie jaar ervaring op de huisartsenpost en doe graag twee avonden en één nacht per maand.',
    },
    formerMemberIds: ['femke'],
    rejectReasonsByUserId: {
      ruben: 'We vragen dat je binnen een half uur op de post kunt zijn. Vanuit Amsterdam lukt dat niet.',
    },
  },
  eemzicht: {
    details: { name: 'Spoedpost Eemzicht', address: 'Proeflaan 3', postcode: '3813 AB', kvkNumber: '00000102' },
    ageDays: 120,
    coordinatorId: 'femke',
    memberIds: ['sanne'],
    motivationsByUserId: { joost: 'Ik zoek weekenddiensten in de regio Amersfoort, vanaf volgend kwartaal.' },
  },
  amstelkade: {
    details: { name: 'Huisartsenpost Amstelkade', address: 'Modelkade 80', postcode: '1078 AB', kvkNumber: '00000103' },
    ageDays: 10,
    coordinatorId: 'ruben',
  },
  // Its only coordinator is suspended.
  soestduinen: {
    details: { name: 'Spoedpost Soestduinen', address: 'Schetsweg 5', postcode: '3768 AB', kvkNumber: '00000104' },
    ageDays: 60,
    coordinatorId: 'bram',
  },
};

function listMembershipFields(
  { coordinatorId, memberIds = [], formerMemberIds = [], motivationsByUserId = {}, rejectReasonsByUserId = {} },
  joinedAt,
) {
  const appliedAt = new Date(Date.now() - APPLICATION_AGE_MS);
  const acceptedFields = { status: 'accepted', createdAt: joinedAt, decidedAt: joinedAt };
  return [
    { userId: coordinatorId, role: 'coordinator', ...acceptedFields },
    ...memberIds.map((userId) => ({ userId, ...acceptedFields })),
    ...formerMemberIds.map((userId) => ({ userId, ...acceptedFields, status: 'left', documentIds: [] })),
    ...Object.entries(rejectReasonsByUserId).map(([userId, rejectReason]) => ({
      userId,
      status: 'rejected',
      rejectReason,
      createdAt: appliedAt,
      decidedAt: appliedAt,
    })),
    ...Object.entries(motivationsByUserId).map(([userId, motivation]) => ({
      userId,
      motivation,
      createdAt: appliedAt,
    })),
  ];
}

/** Every member and applicant attaches all of their seeded documents. */
export async function seedOrganisations({ firestore }, people) {
  const documents = await listRecords(firestore.collection('documents'));
  const batch = firestore.batch();

  for (const [orgId, { details, ageDays, ...memberships }] of Object.entries(ORGANISATIONS)) {
    const { placeName, lat, lon } = findPlaceByPostcode(details.postcode);
    const createdAt = new Date(Date.now() - ageDays * DAY_MS);
    const organisation = { posts: DEFAULT_POSTS, ...details, place: placeName, lat, lon, createdAt };
    batch.set(firestore.doc(`organisations/${orgId}`), organisation);
    batch.set(firestore.doc(`organisations/${orgId}/private/billing`), {
      ratesCents: RATES_CENTS,
      vatNote: DEFAULT_VAT_NOTE,
    });

    for (const { userId, ...fields } of listMembershipFields(memberships, createdAt)) {
      const documentIds = documents.filter((document) => document.userId === userId).map((document) => document.id);
      batch.set(
        firestore.doc(`memberships/${getMembershipId(orgId, userId)}`),
        buildMembership({ organisation: { ...organisation, id: orgId }, user: people[userId], documentIds, ...fields }),
      );
    }
  }
  await batch.commit();
}
