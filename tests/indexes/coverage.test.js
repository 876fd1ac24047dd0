// Runs after the other suites. The emulator enforces no composite indexes, but reports what each query needs.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EMULATORS_BY_PROFILE } from '../../dev/emulatorConfig.js';
import indexConfig from '../../firestore.indexes.json' with { type: 'json' };
import { removeDuplicates } from '../../functions/domain/arrays.js';
import { listProjectIds } from '../support/testProjects.js';

// The report does not tell an equality filter from an ascending order. No query's order begins with these fields.
const EQUALITY_FIELD_PATTERN =
  /Id$|^is[A-Z]|\.is[A-Z]|^(status|role|kind|notify|start|year|usedBy|seriesSize|registerNumber|usesHomeLocation)$/;

async function fetchUsedIndexes(projectId) {
  const origin = `http://127.0.0.1:${EMULATORS_BY_PROFILE.test.firestore.port}`;
  const response = await fetch(
    `${origin}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

/** A query with only equality filters, which the report lists alphabetically, needs single-field indexes only. */
function needsCompositeIndex({ fields }) {
  const fieldPaths = fields.filter((field) => field.order).map((field) => field.fieldPath);
  const isAlphabetical = fieldPaths.join() === fieldPaths.toSorted().join();
  return fields.length > 1 && !(isAlphabetical && EQUALITY_FIELD_PATTERN.test(fieldPaths.at(-1)));
}

/** The order of the fields before the last one is ignored, as it is for equality filters. */
function formatIndex({ collectionGroup, fields }) {
  const names = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup}: ${[...names.slice(0, -1).sort(), names.at(-1)].join(', ')}`;
}

const usedIndexes = (await Promise.all(removeDuplicates(listProjectIds()).map(fetchUsedIndexes))).flat();
const neededIndexes = removeDuplicates(usedIndexes.filter(needsCompositeIndex).map(formatIndex));

test('the emulator reports the composite indexes that the suites used', () => {
  assert.notEqual(neededIndexes.length, 0);
});

test('firestore.indexes.json has an index for every executed query', () => {
  const declaredIndexes = indexConfig.indexes.map(formatIndex);
  assert.deepEqual(
    neededIndexes.filter((index) => !declaredIndexes.includes(index)),
    [],
  );
});
