import { ValidationError } from 'yup';

import { createRefusal } from './refusals.js';

const MAX_REPORTED_KEY_LENGTH = 50;

function createInputRefusal(field, problem, { reason, ...parameters } = { reason: 'VALUE_INVALID' }) {
  return createRefusal('invalid-argument', reason, `Invalid input at field=${field}: ${problem}`, {
    field,
    ...parameters,
  });
}

function joinPath(path, key) {
  return path === '' ? key : `${path}.${key}`;
}

function assertArrayStructure(schema, items, path) {
  const max = schema.describe().tests.find((test) => test.name === 'max')?.params.max;
  if (items.length > max) {
    throw createInputRefusal(path, `length=${items.length}, max=${max}`, { reason: 'LIST_TOO_LONG', max });
  }
  items.forEach((item, index) => assertStructure(schema.innerType, item, `${path}[${index}]`));
}

function assertObjectStructure(schema, fields, path) {
  for (const [key, value] of Object.entries(fields)) {
    if (!Object.hasOwn(schema.fields, key)) {
      throw createInputRefusal(joinPath(path, key.slice(0, MAX_REPORTED_KEY_LENGTH)), 'unknown field');
    }
    assertStructure(schema.fields[key], value, joinPath(path, key));
  }
}

/** yup coerces wrong types, passes unknown fields and visits every item of an oversized array. This does not. */
function assertStructure(schema, value, path) {
  if (value === null || value === undefined) {
    return;
  }
  const type = Array.isArray(value) ? 'array' : typeof value;
  if (type !== schema.type) {
    throw createInputRefusal(path, `type=${type}, expected ${schema.type}`);
  }
  // Half an emoji has no UTF-8 encoding. The Firestore client would send it anyway, and retry the failing request.
  if (type === 'string' && !value.isWellFormed()) {
    throw createInputRefusal(path, 'unpaired surrogate');
  }
  if (type === 'array') {
    assertArrayStructure(schema, value, path);
  }
  if (type === 'object') {
    assertObjectStructure(schema, value, path);
  }
}

/** Returns `data` as normalised by `schema`, or throws an `invalid-argument` refusal that names the field. */
export function validateInput(schema, data) {
  assertStructure(schema, data, '');
  try {
    return schema.validateSync(data ?? {});
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const details = typeof error.message === 'string' ? { reason: error.message } : error.message;
    throw createInputRefusal(error.path, details.reason, details);
  }
}
