// The form that edits one or more shifts. A field that differs between them is mixed: it starts as null, and
// is left as it is unless it gets a value.
import { findTimesError } from '../periods.js';
import { makeOptional, shiftTypeSchema, timeSchema } from './fields.js';
import { shiftTermsSchema } from './newShift.js';

const EDITABLE_FIELDS = ['type', 'start', 'end', 'rateText', 'notes'];

export function listMixedFields(shifts) {
  return EDITABLE_FIELDS.filter((field) => shifts.some((shift) => shift[field] !== shifts[0][field]));
}

export function getSharedValues(shifts) {
  const mixedFields = listMixedFields(shifts);
  return Object.fromEntries(
    EDITABLE_FIELDS.map((field) => [field, mixedFields.includes(field) ? null : shifts[0][field]]),
  );
}

/** Returns the `changes` for `updateShifts`: only the fields of `values` that the user changed. */
export function getChangedValues(shifts, values) {
  const sharedValues = getSharedValues(shifts);
  return Object.fromEntries(Object.entries(values).filter(([field, value]) => value !== sharedValues[field]));
}

/** Refuses times that suit none of `shifts`. If they suit some, the server skips the others. */
export function createEditShiftsSchema(shifts) {
  return shiftTermsSchema.shape({
    type: makeOptional(shiftTypeSchema),
    start: makeOptional(timeSchema),
    end: makeOptional(timeSchema).test('times', (end, { parent, createError }) => {
      const changes = getChangedValues(shifts, parent);
      const reasons = shifts.map((shift) => findTimesError({ ...shift, ...changes }));
      return reasons.includes(null) || createError({ message: reasons[0] });
    }),
  });
}
