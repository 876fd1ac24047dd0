import { MAX_FILE_BYTES } from '../../functions/domain/limits.js';

const ONE_VALUE_PER_TYPE = ['1', 1, true, [], {}];
const ID_FIELD_PATTERN = /(\bid|Id|Ids\.0|cursor|\bcode)$/;
const INVALID_IDS = ['a/b', 'a/b/c', '__id__'];
const UNKNOWN_KEYS = ['isVerifier', '__proto__'];
const OVERSIZED_LENGTH = 5000;
const OVERSIZED_BASE64 = Buffer.alloc(MAX_FILE_BYTES + 1).toString('base64');

function getType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns `{ keys, value }` for `value` itself and for everything nested in it. */
function listNodes(value, keys = []) {
  const children = typeof value === 'object' ? Object.entries(value) : [];
  return [{ keys, value }, ...children.flatMap(([key, child]) => listNodes(child, [...keys, key]))];
}

/** Returns a copy of `parent` with `replacement` at `keys`. An undefined `replacement` removes the field. */
function replaceNode(parent, [key, ...nestedKeys], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = structuredClone(parent);
  copy[key] = replaceNode(parent[key], nestedKeys, replacement);
  if (copy[key] === undefined && !Array.isArray(copy)) {
    delete copy[key];
  }
  return copy;
}

function listOversizedValues(field, value) {
  switch (getType(value)) {
    case 'string':
      return [field.endsWith('base64') ? OVERSIZED_BASE64 : value.padEnd(OVERSIZED_LENGTH, '2')];
    case 'number':
      return [1e21, -1e21, Infinity];
    case 'array':
      return [Array(OVERSIZED_LENGTH).fill(value[0])];
    default:
      return [];
  }
}

function getInvalidValuesByFault(field, value, isRequired) {
  const type = getType(value);
  return {
    missing: isRequired ? [undefined, null] : [],
    'wrong type': ONE_VALUE_PER_TYPE.filter((other) => getType(other) !== type),
    oversized: listOversizedValues(field, value),
    'unknown key': type === 'object' ? UNKNOWN_KEYS.map((key) => ({ ...value, [key]: true })) : [],
    'invalid id': ID_FIELD_PATTERN.test(field) ? INVALID_IDS : [],
    'unpaired surrogate': type === 'string' ? [`${value}\ud83d`] : [],
  };
}

/** Returns `{ description, data }` for each way to make one field of the valid `input` invalid, at any depth. */
export function listInvalidInputs(input, optionalFields) {
  return listNodes(input).flatMap(({ keys, value }) => {
    const field = keys.join('.');
    const isRequired = keys.length > 0 && !optionalFields.includes(field);
    return Object.entries(getInvalidValuesByFault(field, value, isRequired)).flatMap(([fault, invalidValues]) =>
      invalidValues.map((invalidValue, index) => ({
        description: `field=${field} fault=${fault} index=${index}`,
        data: replaceNode(input, keys, invalidValue),
      })),
    );
  });
}

/** Returns copies of `input` in which one of `optionalFields` is missing or null. */
export function listSparseInputs(input, optionalFields) {
  return optionalFields.flatMap((field) =>
    [undefined, null].map((replacement) => replaceNode(input, field.split('.'), replacement)),
  );
}
