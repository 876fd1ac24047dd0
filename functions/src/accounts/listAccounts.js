import { ACCESS } from '../../domain/access.js';
import { getSearchTerm } from '../../domain/accountSearch.js';
import { listAccountsSchema } from '../../domain/schemas/accounts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { getAccountSummary, getQueueQuery } from './verifiers.js';

export const ACCOUNT_PAGE_SIZE = 30;

function buildAccountsQuery(firestore, { status, searchText }) {
  if (status === 'pending' && !searchText) {
    return getQueueQuery(firestore);
  }
  let query = firestore.collection('users').orderBy('name');
  if (status) {
    query = query.where('status', '==', status);
  }
  if (searchText) {
    query = query.where('searchTerms', 'array-contains', getSearchTerm(searchText));
  }
  return query;
}

async function applyCursor(query, cursor) {
  const snapshot = await query.firestore.doc(`users/${cursor}`).get();
  if (!snapshot.exists) {
    throw createRefusal('failed-precondition', 'ACCOUNT_NOT_FOUND', `cursor=${cursor} is not an account`);
  }
  return query.startAfter(snapshot);
}

/** Returns one page as `{ items, nextCursor }`: the queue of pending accounts oldest first, anything else by name. */
export const listAccounts = defineCallable({
  access: ACCESS.verifier,
  schema: listAccountsSchema,
  async handleRequest({ firestore }, { cursor, ...filters }) {
    const accountsQuery = buildAccountsQuery(firestore, filters).limit(ACCOUNT_PAGE_SIZE);
    const accounts = await listRecords(cursor ? await applyCursor(accountsQuery, cursor) : accountsQuery);
    const items = accounts.filter((account) => !ACCESS.beingDeleted(account)).map(getAccountSummary);
    return { items, nextCursor: accounts[ACCOUNT_PAGE_SIZE - 1]?.id ?? null };
  },
});
