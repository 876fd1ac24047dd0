import { buildRegistration, callSignedOut, createVerifier } from './accounts.js';
import { createSavedFilter, postShift } from './alerts.js';
import { backend, callFunction, deliverTrigger } from './backend.js';
import {
  createPoster,
  createRosterEntry,
  createShift,
  findRecords,
  generateTestId,
  getRelativeDate,
  readRecord,
  storeRecord,
  updateRecord,
} from './factories.js';
import { buildBilling, createInvoice, createInvoicingSetup, createWorkedEntry } from './invoices.js';

async function registerInvitee(inviter, name) {
  const email = `${generateTestId()}@example.com`;
  const invite = await callFunction(inviter, 'createInvite', { email });
  await callSignedOut('redeemInvite', buildRegistration(invite, { name, email }));
  const [user] = await findRecords('users', { email });
  return user;
}

async function matchNewShift(poster, locum, dayCount) {
  const shift = await createShift(poster, { date: getRelativeDate(dayCount) });
  const input = { shiftIds: [shift.id], availability: 'full', requestId: generateTestId() };
  await callFunction(locum, 'respondToShifts', input);
  await callFunction(poster, 'matchResponse', { responseId: `${shift.id}_${locum.id}` });
  return shift;
}

async function sendMessage(sender, recipient, text) {
  const { threadId } = await callFunction(sender, 'openThread', { userId: recipient.id });
  const messagesPath = `chatThreads/${threadId}/messages`;
  const message = await storeRecord(messagesPath, { senderId: sender.id, text, createdAt: new Date() });
  await deliverTrigger('onMessageCreated', `${messagesPath}/${message.id}`, { threadId });
  return threadId;
}

async function receiveAlert(user, poster) {
  const date = getRelativeDate(20);
  await createSavedFilter(user);
  await storeRecord('availability', { userId: user.id, date, status: 'available', dayParts: ['day'] });
  await postShift(poster, { date, lat: user.homeLat, lon: user.homeLon });
}

async function workForOrganisation(member) {
  const setup = { ...(await createInvoicingSetup()), member };
  const orgId = setup.organisation.id;
  await callFunction(member, 'applyToOrganisation', { orgId, motivation: 'Ik woon om de hoek.', documentIds: [] });
  await callFunction(setup.coordinator, 'reviewMembership', {
    membershipId: `${orgId}_${member.id}`,
    status: 'accepted',
  });
  await callFunction(member, 'submitReregForm', {
    orgId,
    year: Number(getRelativeDate(0).slice(0, 4)),
    hoursWorked: 60,
    answers: { hasPeerReview: true, isDeclared: true },
  });
  await createWorkedEntry(setup);
  return { entry: await createRosterEntry(setup.organisation, member), invoice: await createInvoice(setup) };
}

/** Returns a `user` with a unique name who has used every part of the product, and what they took part in. */
export async function createActiveUser() {
  const colleague = await createPoster();
  const user = await registerInvitee(colleague, `Zeldzaam ${generateTestId()}`);
  await callFunction(await createVerifier(), 'reviewAccount', { userId: user.id, status: 'verified' });
  await updateRecord(`users/${user.id}`, { billing: buildBilling(), pushToken: generateTestId() });
  await registerInvitee(user, 'Tim de Boer');
  await receiveAlert(user, colleague);
  await sendMessage(colleague, user, 'Kun je maandag?');
  return {
    colleague,
    threadId: await sendMessage(user, colleague, 'Dat lukt.'),
    matchedShift: await matchNewShift(colleague, user, 3),
    postedShift: await matchNewShift(user, colleague, 4),
    ...(await workForOrganisation(user)),
    user: await readRecord(`users/${user.id}`),
  };
}

/** Returns `{ path, text }` for every stored document below `parent`, also below a deleted one. */
export async function dumpDocuments(parent = backend.firestore) {
  async function dumpTree(reference) {
    const [snapshot, descendants] = await Promise.all([reference.get(), dumpDocuments(reference)]);
    const text = JSON.stringify([reference.path, snapshot.data()]);
    return snapshot.exists ? [{ path: reference.path, text }, ...descendants] : descendants;
  }
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  return (await Promise.all(references.flat().map(dumpTree))).flat();
}
