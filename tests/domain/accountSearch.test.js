import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildSearchTerms, getSearchTerm } from '../../functions/domain/accountSearch.js';

const ACCOUNT = {
  name: 'André van Heemskerck-Oudenbroek Yılmaz',
  email: 'a.y@example.com',
  registerNumber: '09012345601',
};

for (const [searchText, isExpectedMatch] of [
  ['andre', true],
  ['yilmaz', true],
  ['van heems', true],
  ['ouden', true],
  ['andre yil', true],
  [ACCOUNT.name, true],
  ['A.Y@example.com ', true],
  ['090.123.456.01', true],
  ['kerck', false],
  ['0901', false],
]) {
  test(`"${searchText}" ${isExpectedMatch ? 'finds' : 'does not find'} the account`, () => {
    assert.equal(buildSearchTerms(ACCOUNT).includes(getSearchTerm(searchText)), isExpectedMatch);
  });
}
