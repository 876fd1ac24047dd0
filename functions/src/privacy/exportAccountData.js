import { object } from 'yup';

import { ACCESS } from '../../domain/access.js';
import { getToday } from '../../domain/amsterdamTime.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { FILE_FUNCTION_OPTIONS } from '../infrastructure/fileStore.js';
import { getRecord, listRecords } from '../infrastructure/records.js';

/** Credentials, derived search keys and bookkeeping, which the export omits at any depth. */
const INTERNAL_FIELDS = [
  'actorId',
  'fileKey',
  'geohashes',
  'partialMatch',
  'pushToken',
  'redeemRequestId',
  'revision',
  'searchTerms',
  'travelGeohashes',
];

/** A `JSON.stringify` replacer. By convention, a field whose name ends in `At` holds an instant. */
function convertField(key, value) {
  if (INTERNAL_FIELDS.includes(key)) {
    return undefined;
  }
  return key.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
}

async function listDocuments(firestore, userId) {
  const documents = await listRecords(firestore.collection('documents').where('userId', '==', userId));
  const addVersions = async (document) => ({
    ...document,
    versions: await listRecords(firestore.collection(`documents/${document.id}/versions`)),
  });
  return Promise.all(documents.map(addVersions));
}

/** Holds only the messages that the user sent. The others are the other member's data. */
async function listChats(firestore, userId) {
  const threads = await listRecords(firestore.collection('chatThreads').where('memberIds', 'array-contains', userId));
  async function buildChat({ id, memberNames }) {
    const query = firestore.collection(`chatThreads/${id}/messages`).where('senderId', '==', userId);
    return { members: Object.values(memberNames), sentMessages: await listRecords(query.orderBy('createdAt')) };
  }
  return Promise.all(threads.map(buildChat));
}

async function collectSections(firestore, userId) {
  const createQuery = (name, field = 'userId') => firestore.collection(name).where(field, '==', userId);
  const promisesBySection = {
    profile: getRecord(firestore.doc(`profiles/${userId}`)),
    accountDecisions: listRecords(createQuery('auditLog')),
    invites: listRecords(createQuery('invites', 'inviterId')),
    documents: listDocuments(firestore, userId),
    postedShifts: listRecords(createQuery('shifts', 'posterId')),
    matchedShifts: listRecords(createQuery('shifts', 'matchedUserId')),
    responses: listRecords(createQuery('responses')),
    availability: listRecords(createQuery('availability')),
    savedFilters: listRecords(createQuery('savedFilters')),
    notifications: listRecords(createQuery('notifications')),
    chats: listChats(firestore, userId),
    memberships: listRecords(createQuery('memberships')),
    rosterEntries: listRecords(createQuery('rosterEntries').where('status', '==', 'published')),
    invoices: listRecords(createQuery('invoices')),
    reregistrationForms: listRecords(createQuery('reregForms')),
  };
  const sections = await Promise.all(Object.values(promisesBySection));
  return Object.fromEntries(Object.keys(promisesBySection).map((name, index) => [name, sections[index]]));
}

/** Returns the caller's data as a JSON file, `{ name, mime, base64 }`. Uploads are listed without their bytes. */
export const exportAccountData = defineCallable({
  access: ACCESS.anyAccount,
  schema: object(),
  options: FILE_FUNCTION_OPTIONS,
  handleRequest: async ({ firestore, user, now }) => {
    const data = { exportedAt: now, account: user, ...(await collectSections(firestore, user.id)) };
    return {
      name: `Dienstkring ${getToday(now)}.json`,
      mime: 'application/json',
      base64: Buffer.from(JSON.stringify(data, convertField, 2)).toString('base64'),
    };
  },
});
