// Number schemas that also accept the text of a form field, so that a form and its callable share them.
// `makeOptional` works on them: blank text becomes null.
import { number } from 'yup';

import { getHoursErrorReason, hasPrintablePrecision, parseHours } from '../hours.js';
import { getAmountErrorReason, parseCents } from '../money.js';
import './fields.js';

const MAX_RATE_CENTS = 100_000;

function createTypedNumberSchema(parseText, getErrorReason) {
  return number()
    .transform((value, originalValue) => {
      if (typeof originalValue !== 'string') {
        return value;
      }
      return originalValue.trim() === '' ? null : (parseText(originalValue) ?? NaN);
    })
    .typeError(({ originalValue }) => getErrorReason(String(originalValue)))
    .required();
}

/** An hourly rate in cents: `107,46` becomes 10746. */
export const rateCentsSchema = createTypedNumberSchema(parseCents, getAmountErrorReason)
  .integer()
  .min(0, 'AMOUNT_NEGATIVE')
  .max(MAX_RATE_CENTS, ({ max }) => ({ reason: 'RATE_TOO_HIGH', max: max / 100 }));

/** A number of hours from 0 to `maxHours`: `7:30` becomes 7.5. */
export function createHoursSchema(maxHours) {
  return createTypedNumberSchema(parseHours, getHoursErrorReason)
    .min(0)
    .max(maxHours)
    .test('precision', 'TOO_MANY_DECIMALS', (hours) => !hours || hasPrintablePrecision(hours));
}
