import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createEditShiftsSchema,
  getChangedValues,
  getSharedValues,
} from '../../functions/domain/schemas/editShifts.js';

const DAY = { type: 'practice_day', start: '08:00', end: '17:00', rateText: '€ 85 per uur', notes: 'Medicom' };
const SHIFTS = [DAY, { ...DAY, end: '13:00', notes: null }];

function submitForm(editedValues) {
  const values = createEditShiftsSchema(SHIFTS).validateSync({ ...getSharedValues(SHIFTS), ...editedValues });
  return getChangedValues(SHIFTS, values);
}

test('fields that differ between the shifts start empty', () => {
  assert.deepEqual(getSharedValues(SHIFTS), { ...DAY, end: null, notes: null });
});

test('only the edited field is a change', () => {
  assert.deepEqual(submitForm({ start: '09:00' }), { start: '09:00' });
});

test('emptying a shared field clears it', () => {
  assert.deepEqual(submitForm({ rateText: ' ' }), { rateText: null });
});

test('a mixed field that is left blank is no change', () => {
  assert.deepEqual(submitForm({ notes: '' }), {});
});

test('a start that suits only some of the shifts is accepted', () => {
  assert.deepEqual(submitForm({ start: '14:00' }), { start: '14:00' });
});

test('a start that suits none of the shifts is refused', () => {
  assert.throws(() => submitForm({ start: '18:00' }), { message: 'END_BEFORE_START' });
});
